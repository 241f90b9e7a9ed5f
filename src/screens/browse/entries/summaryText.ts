import type { Entry } from '../../../domain/entry/entry';
import { t } from '../../../i18n';
import { joinWithDots } from '../../../i18n/formatText';

/** For example "Spell", "Dream · Lucid" or "Ritual · Samhain". */
export function formatEntryKind(entry: Entry): string {
  return joinWithDots([
    t(`entry.type.${entry.type}`),
    entry.type === 'dream' && entry.details.lucid && t('browse.lucid'),
    entry.type === 'ritual' &&
      entry.details.sabbat &&
      t(`ritual.sabbat.${entry.details.sabbat}`),
  ]);
}
