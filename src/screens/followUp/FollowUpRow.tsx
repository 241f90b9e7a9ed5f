import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldError, ListRow, MoonDisc, RemoveButton } from '../../components';
import { computeMoonPosition } from '../../domain/moon/moonPosition';
import { t } from '../../i18n';
import { useDateFormatter } from '../../i18n/dateFormatter';
import { formatPhaseInSign } from '../../i18n/formatText';

interface FollowUpRowProps {
  /** Null when the offset is out of range. */
  dueAt: Date | null;
  now: Date;
  error: string | undefined;
  onRemove(): void;
}

export function FollowUpRow({
  dueAt,
  now,
  error,
  onRemove,
}: FollowUpRowProps): ReactElement {
  const { formatDate, formatRecentDate } = useDateFormatter();
  const moon = dueAt && computeMoonPosition(dueAt);
  const when = dueAt
    ? `${formatRecentDate(dueAt, now, 'weekdayDate')}, ${formatDate(dueAt, 'time')}`
    : t('followUp.custom');
  return (
    <View>
      <ListRow
        leading={moon && <MoonDisc elongation={moon.elongation} size={22} />}
        title={when}
        caption={moon ? formatPhaseInSign(moon) : undefined}
        trailing={
          <RemoveButton
            itemName={t('followUp.removeLabel', { when })}
            onPress={onRemove}
          />
        }
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
