import type { ReactElement } from 'react';
import { AppText, ListRow, RowGroup, type IconName } from '../../components';
import type { JournalCounts } from '../../database/backupRepository';
import { t } from '../../i18n';
import { formatFileSize } from './backupText';

interface CountRowProps {
  icon: IconName;
  title: string;
  count: number;
}

export function CountRow({ count, ...rowProps }: CountRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <AppText color="textSecondary">{count.toLocaleString('en')}</AppText>
      }
    />
  );
}

export function JournalCountRows({
  counts,
}: {
  counts: JournalCounts;
}): ReactElement {
  return (
    <RowGroup>
      <CountRow
        icon="book-open-page-variant-outline"
        title={t('backup.counts.entries')}
        count={counts.entryCount}
      />
      <CountRow
        icon="star-four-points-outline"
        title={t('backup.counts.reviews')}
        count={counts.reviewCount}
      />
      <CountRow
        icon="microphone-outline"
        title={t('backup.counts.audioNotes')}
        count={counts.audioNoteCount}
      />
    </RowGroup>
  );
}

export function ArchiveCard({
  fileName,
  size,
}: {
  fileName: string;
  size: number;
}): ReactElement {
  return (
    <RowGroup>
      <ListRow
        icon="file-lock-outline"
        title={fileName}
        caption={t('backup.fileCaption', { size: formatFileSize(size) })}
      />
    </RowGroup>
  );
}
