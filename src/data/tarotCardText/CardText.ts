export interface CardText {
  name: string;
  /** Keywords of the upright card. */
  keywords: string[];
  upright: string;
  reversedKeywords: string[];
  reversed: string;
}
