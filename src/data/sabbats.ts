/** The Wheel of the Year, clockwise from the winter solstice. */
export const SABBATS = [
  'yule',
  'imbolc',
  'ostara',
  'beltane',
  'litha',
  'lughnasadh',
  'mabon',
  'samhain',
] as const;
export type Sabbat = (typeof SABBATS)[number];
