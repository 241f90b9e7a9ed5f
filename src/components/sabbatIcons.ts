import type { Sabbat } from '../data/sabbats';
import type { IconName } from './Icon';

export const SABBAT_ICONS: Record<Sabbat, IconName> = {
  yule: 'pine-tree',
  imbolc: 'candle',
  ostara: 'sprout',
  beltane: 'fire',
  litha: 'white-balance-sunny',
  lughnasadh: 'barley',
  mabon: 'leaf-maple',
  samhain: 'halloween',
};
