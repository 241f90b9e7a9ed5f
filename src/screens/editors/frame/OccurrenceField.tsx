import { memo, type ReactElement } from 'react';
import { MoonDisc, SummaryCard, type FieldProps } from '../../../components';
import type { EntryType } from '../../../domain/entry/entry';
import {
  applyPickerDate,
  convertToPickerDate,
  type Occurrence,
} from '../../../domain/localTime';
import { computeMoonPosition } from '../../../domain/moon/moonPosition';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../i18n';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import { formatMoonSummary } from '../../../i18n/formatText';
import { useDatePicker } from '../../shared/useDatePicker';

export const OccurrenceField = memo(function OccurrenceField({
  entryType,
  value,
  onChange,
}: FieldProps<Occurrence> & { entryType: EntryType }): ReactElement {
  const now = useNow();
  const { formatRelativeDateTime } = useDateFormatter();
  const { openDatePicker, datePickerSheet } = useDatePicker('datetime', date =>
    onChange(applyPickerDate(value, date)),
  );
  const moon = computeMoonPosition(new Date(value.occurredAt));
  return (
    <>
      <SummaryCard
        leading={<MoonDisc elongation={moon.elongation} size={42} />}
        title={t(`editor.occurredAt.${entryType}`, {
          when: formatRelativeDateTime(value, now),
        })}
        caption={formatMoonSummary(moon)}
        hint={t('editor.changeDate')}
        trailingIcon="calendar-edit"
        onPress={() => openDatePicker(convertToPickerDate(value))}
      />
      {datePickerSheet}
    </>
  );
});
