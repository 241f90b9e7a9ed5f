import { Seasons } from 'astronomy-engine';
import { startOfDay } from 'date-fns/startOfDay';
import { SABBATS, type Sabbat } from '../data/sabbats';
import type { Hemisphere } from './settings';

const NORTHERN_DATE_RULES: Record<Sabbat, (year: number) => Date> = {
  yule: year => Seasons(year).dec_solstice.date,
  imbolc: year => new Date(year, 1, 1),
  ostara: year => Seasons(year).mar_equinox.date,
  beltane: year => new Date(year, 4, 1),
  litha: year => Seasons(year).jun_solstice.date,
  lughnasadh: year => new Date(year, 7, 1),
  mabon: year => Seasons(year).sep_equinox.date,
  samhain: year => new Date(year, 9, 31),
};

function getOppositeSabbat(sabbat: Sabbat): Sabbat {
  return SABBATS[
    (SABBATS.indexOf(sabbat) + SABBATS.length / 2) % SABBATS.length
  ];
}

/** Returns the start of the local day on which `sabbat` falls in `year`. */
export function getSabbatDate(
  sabbat: Sabbat,
  year: number,
  hemisphere: Hemisphere,
): Date {
  const northernSabbat =
    hemisphere === 'northern' ? sabbat : getOppositeSabbat(sabbat);
  return startOfDay(NORTHERN_DATE_RULES[northernSabbat](year));
}

/** Returns the first date of `sabbat` on or after the local day of `start`. */
export function getNextSabbatDate(
  sabbat: Sabbat,
  start: Date,
  hemisphere: Hemisphere,
): Date {
  const year = start.getFullYear();
  const date = getSabbatDate(sabbat, year, hemisphere);
  return date < startOfDay(start)
    ? getSabbatDate(sabbat, year + 1, hemisphere)
    : date;
}
