import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Icon, IconButton } from '../../../components';
import { getDeviceDate, getNoon } from '../../../domain/calendarDate';
import { useServices } from '../../../hooks/useAppRuntime';
import { t } from '../../../i18n';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import { useDatePicker } from '../../shared/useDatePicker';
import { formatDateBound, type DateBound } from './dateBounds';

interface DateBoundFieldProps {
  bound: DateBound;
  localDate: string | null;
  onChange(localDate: string | null): void;
}

export function DateBoundField({
  bound,
  localDate,
  onChange,
}: DateBoundFieldProps): ReactElement {
  const { clock } = useServices();
  const dateFormatter = useDateFormatter();
  const { openDatePicker, datePickerSheet } = useDatePicker('date', date =>
    onChange(getDeviceDate(date)),
  );
  return (
    <View style={styles.field}>
      <Chip
        role="button"
        label={formatDateBound(bound, localDate, dateFormatter)}
        isSelected={localDate !== null}
        leading={<Icon name="calendar-blank-outline" size={18} />}
        onPress={() =>
          openDatePicker(localDate ? getNoon(localDate) : clock.getNow())
        }
        style={styles.chip}
      />
      {localDate !== null && (
        <IconButton
          icon="close"
          iconSize={18}
          color="textSecondary"
          label={t(`browse.filters.${bound}.clear`)}
          onPress={() => onChange(null)}
        />
      )}
      {/* iOS presents a second modal only from inside the first, so this stays within the filter sheet. */}
      {datePickerSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  chip: { flexShrink: 1 },
});
