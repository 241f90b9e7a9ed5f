import type { EntryRecord } from '../../../database/entryRecord';
import type { Review } from '../../../domain/review';
import { t } from '../../../i18n';
import type { DateFormatter } from '../../../i18n/dateFormatter';
import { formatMoonSummary, joinWithDots } from '../../../i18n/formatText';
import { listContentBlocks } from './listContentBlocks';
import { formatBlock, joinLines } from './textBlocks';

function formatReview(
  { createdAt, manifested, outcome, observations }: Review,
  { formatDate }: DateFormatter,
): string {
  return formatBlock(t('share.review'), [
    joinWithDots([
      formatDate(new Date(createdAt), 'dateLong'),
      t(`review.manifestedSummary.${manifested}`),
      outcome !== null && t('review.outcomeValue', { outcome }),
    ]),
    observations,
  ]);
}

/** Returns one entry as plain text. It omits links, whose titles belong to entries that the user did not share. */
export function formatEntryText(
  { entry, reviews, audioNotes }: EntryRecord,
  dateFormatter: DateFormatter,
): string {
  const heading = joinLines([
    entry.title,
    joinWithDots([
      t(`entry.type.${entry.type}`),
      dateFormatter.formatDateTime(entry, 'dateLong'),
    ]),
    formatMoonSummary(entry.moon),
  ]);
  return [
    heading,
    ...listContentBlocks(entry, dateFormatter),
    ...reviews.map(review => formatReview(review, dateFormatter)),
    ...audioNotes.map(({ transcript }) =>
      formatBlock(t('share.voiceNote'), [
        transcript.trim() || t('share.noTranscript'),
      ]),
    ),
    formatBlock(t('entry.tags'), [entry.tags.join(', ')]),
  ]
    .filter(Boolean)
    .join('\n\n');
}
