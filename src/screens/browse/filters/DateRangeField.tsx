import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, Icon, IconButton } from '../../../components';
import {
  orderDateRange,
  type BrowseFilters,
} from '../../../domain/browseCriteria';
import { getDeviceDate, getNoon } from '../../../domain/calendarDate';
import { useServices } from '../../../hooks/useAppRuntime';
import { useRunOperation } from '../../../hooks/useRunOperation';
import { t } from '../../../i18n';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import { DATE_BOUNDS, formatDateBound, type DateBound } from './dateBounds';

const OPPOSITE_BOUNDS = { startDate: 'endDate', endDate: 'startDate' } as const;

interface DateRangeFieldProps {
  filters: BrowseFilters;
  onChange(filters: BrowseFilters): void;
}

/**
 * The iOS picker expands in place, because the sheet of useDatePicker would be a modal inside a modal.
 * When the lock unmounts both at once, iOS can leave the outer one presented, where it blocks every touch.
 */
export function DateRangeField({
  filters,
  onChange,
}: DateRangeFieldProps): ReactElement {
  const { clock, datePicker } = useServices();
  const runOperation = useRunOperation();
  const dateFormatter = useDateFormatter();
  const [editedBound, setEditedBound] = useState<DateBound | null>(null);
  const editedDate = editedBound && filters[editedBound];
  const isPickerExpanded =
    datePicker.presentation === 'inline' && editedDate !== null;

  function changeBound(bound: DateBound, date: Date): void {
    const localDate = getDeviceDate(date);
    const nextFilters = orderDateRange({ ...filters, [bound]: localDate });
    const isSwapped = nextFilters[bound] !== localDate;
    setEditedBound(isSwapped ? OPPOSITE_BOUNDS[bound] : bound);
    onChange(nextFilters);
  }

  function togglePicker(bound: DateBound): void {
    const localDate = filters[bound];
    const initialDate = localDate ? getNoon(localDate) : clock.getNow();
    if (datePicker.presentation === 'dialog') {
      runOperation(async () => {
        const date = await datePicker.pickDate(initialDate, 'date');
        if (date) {
          changeBound(bound, date);
        }
      });
    } else if (isPickerExpanded && bound === editedBound) {
      setEditedBound(null);
    } else {
      // The inline picker reports no tap on the date that it opens with.
      changeBound(bound, initialDate);
    }
  }

  return (
    <>
      <ChipRow>
        {DATE_BOUNDS.map(bound => (
          <View key={bound} style={styles.bound}>
            <Chip
              role="button"
              label={formatDateBound(bound, filters[bound], dateFormatter)}
              isSelected={filters[bound] !== null}
              leading={<Icon name="calendar-blank-outline" size={18} />}
              trailingIcon={
                isPickerExpanded && bound === editedBound
                  ? 'chevron-up'
                  : undefined
              }
              onPress={() => togglePicker(bound)}
              style={styles.chip}
            />
            {filters[bound] !== null && (
              <IconButton
                icon="close"
                iconSize={18}
                color="textSecondary"
                label={t(`browse.filters.${bound}.clear`)}
                onPress={() => onChange({ ...filters, [bound]: null })}
              />
            )}
          </View>
        ))}
      </ChipRow>
      {isPickerExpanded && editedBound && (
        <datePicker.InlinePicker
          key={editedBound}
          value={getNoon(editedDate)}
          mode="date"
          onChange={date => changeBound(editedBound, date)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bound: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  chip: { flexShrink: 1 },
});
