import theFool from '../assets/tarot/00-the-fool.webp';
import theMagician from '../assets/tarot/01-the-magician.webp';
import theHighPriestess from '../assets/tarot/02-the-high-priestess.webp';
import theEmpress from '../assets/tarot/03-the-empress.webp';
import theEmperor from '../assets/tarot/04-the-emperor.webp';
import theHierophant from '../assets/tarot/05-the-hierophant.webp';
import theLovers from '../assets/tarot/06-the-lovers.webp';
import theChariot from '../assets/tarot/07-the-chariot.webp';
import strength from '../assets/tarot/08-strength.webp';
import theHermit from '../assets/tarot/09-the-hermit.webp';
import wheelOfFortune from '../assets/tarot/10-wheel-of-fortune.webp';
import justice from '../assets/tarot/11-justice.webp';
import theHangedMan from '../assets/tarot/12-the-hanged-man.webp';
import death from '../assets/tarot/13-death.webp';
import temperance from '../assets/tarot/14-temperance.webp';
import theDevil from '../assets/tarot/15-the-devil.webp';
import theTower from '../assets/tarot/16-the-tower.webp';
import theStar from '../assets/tarot/17-the-star.webp';
import theMoon from '../assets/tarot/18-the-moon.webp';
import theSun from '../assets/tarot/19-the-sun.webp';
import judgement from '../assets/tarot/20-judgement.webp';
import theWorld from '../assets/tarot/21-the-world.webp';
import aceOfWands from '../assets/tarot/22-ace-of-wands.webp';
import twoOfWands from '../assets/tarot/23-two-of-wands.webp';
import threeOfWands from '../assets/tarot/24-three-of-wands.webp';
import fourOfWands from '../assets/tarot/25-four-of-wands.webp';
import fiveOfWands from '../assets/tarot/26-five-of-wands.webp';
import sixOfWands from '../assets/tarot/27-six-of-wands.webp';
import sevenOfWands from '../assets/tarot/28-seven-of-wands.webp';
import eightOfWands from '../assets/tarot/29-eight-of-wands.webp';
import nineOfWands from '../assets/tarot/30-nine-of-wands.webp';
import tenOfWands from '../assets/tarot/31-ten-of-wands.webp';
import pageOfWands from '../assets/tarot/32-page-of-wands.webp';
import knightOfWands from '../assets/tarot/33-knight-of-wands.webp';
import queenOfWands from '../assets/tarot/34-queen-of-wands.webp';
import kingOfWands from '../assets/tarot/35-king-of-wands.webp';
import aceOfCups from '../assets/tarot/36-ace-of-cups.webp';
import twoOfCups from '../assets/tarot/37-two-of-cups.webp';
import threeOfCups from '../assets/tarot/38-three-of-cups.webp';
import fourOfCups from '../assets/tarot/39-four-of-cups.webp';
import fiveOfCups from '../assets/tarot/40-five-of-cups.webp';
import sixOfCups from '../assets/tarot/41-six-of-cups.webp';
import sevenOfCups from '../assets/tarot/42-seven-of-cups.webp';
import eightOfCups from '../assets/tarot/43-eight-of-cups.webp';
import nineOfCups from '../assets/tarot/44-nine-of-cups.webp';
import tenOfCups from '../assets/tarot/45-ten-of-cups.webp';
import pageOfCups from '../assets/tarot/46-page-of-cups.webp';
import knightOfCups from '../assets/tarot/47-knight-of-cups.webp';
import queenOfCups from '../assets/tarot/48-queen-of-cups.webp';
import kingOfCups from '../assets/tarot/49-king-of-cups.webp';
import aceOfSwords from '../assets/tarot/50-ace-of-swords.webp';
import twoOfSwords from '../assets/tarot/51-two-of-swords.webp';
import threeOfSwords from '../assets/tarot/52-three-of-swords.webp';
import fourOfSwords from '../assets/tarot/53-four-of-swords.webp';
import fiveOfSwords from '../assets/tarot/54-five-of-swords.webp';
import sixOfSwords from '../assets/tarot/55-six-of-swords.webp';
import sevenOfSwords from '../assets/tarot/56-seven-of-swords.webp';
import eightOfSwords from '../assets/tarot/57-eight-of-swords.webp';
import nineOfSwords from '../assets/tarot/58-nine-of-swords.webp';
import tenOfSwords from '../assets/tarot/59-ten-of-swords.webp';
import pageOfSwords from '../assets/tarot/60-page-of-swords.webp';
import knightOfSwords from '../assets/tarot/61-knight-of-swords.webp';
import queenOfSwords from '../assets/tarot/62-queen-of-swords.webp';
import kingOfSwords from '../assets/tarot/63-king-of-swords.webp';
import aceOfPentacles from '../assets/tarot/64-ace-of-pentacles.webp';
import twoOfPentacles from '../assets/tarot/65-two-of-pentacles.webp';
import threeOfPentacles from '../assets/tarot/66-three-of-pentacles.webp';
import fourOfPentacles from '../assets/tarot/67-four-of-pentacles.webp';
import fiveOfPentacles from '../assets/tarot/68-five-of-pentacles.webp';
import sixOfPentacles from '../assets/tarot/69-six-of-pentacles.webp';
import sevenOfPentacles from '../assets/tarot/70-seven-of-pentacles.webp';
import eightOfPentacles from '../assets/tarot/71-eight-of-pentacles.webp';
import nineOfPentacles from '../assets/tarot/72-nine-of-pentacles.webp';
import tenOfPentacles from '../assets/tarot/73-ten-of-pentacles.webp';
import pageOfPentacles from '../assets/tarot/74-page-of-pentacles.webp';
import knightOfPentacles from '../assets/tarot/75-knight-of-pentacles.webp';
import queenOfPentacles from '../assets/tarot/76-queen-of-pentacles.webp';
import kingOfPentacles from '../assets/tarot/77-king-of-pentacles.webp';

/** Indexed by card id. */
export const TAROT_IMAGES = [
  theFool,
  theMagician,
  theHighPriestess,
  theEmpress,
  theEmperor,
  theHierophant,
  theLovers,
  theChariot,
  strength,
  theHermit,
  wheelOfFortune,
  justice,
  theHangedMan,
  death,
  temperance,
  theDevil,
  theTower,
  theStar,
  theMoon,
  theSun,
  judgement,
  theWorld,
  aceOfWands,
  twoOfWands,
  threeOfWands,
  fourOfWands,
  fiveOfWands,
  sixOfWands,
  sevenOfWands,
  eightOfWands,
  nineOfWands,
  tenOfWands,
  pageOfWands,
  knightOfWands,
  queenOfWands,
  kingOfWands,
  aceOfCups,
  twoOfCups,
  threeOfCups,
  fourOfCups,
  fiveOfCups,
  sixOfCups,
  sevenOfCups,
  eightOfCups,
  nineOfCups,
  tenOfCups,
  pageOfCups,
  knightOfCups,
  queenOfCups,
  kingOfCups,
  aceOfSwords,
  twoOfSwords,
  threeOfSwords,
  fourOfSwords,
  fiveOfSwords,
  sixOfSwords,
  sevenOfSwords,
  eightOfSwords,
  nineOfSwords,
  tenOfSwords,
  pageOfSwords,
  knightOfSwords,
  queenOfSwords,
  kingOfSwords,
  aceOfPentacles,
  twoOfPentacles,
  threeOfPentacles,
  fourOfPentacles,
  fiveOfPentacles,
  sixOfPentacles,
  sevenOfPentacles,
  eightOfPentacles,
  nineOfPentacles,
  tenOfPentacles,
  pageOfPentacles,
  knightOfPentacles,
  queenOfPentacles,
  kingOfPentacles,
];
