import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  ListRow,
  RowGroup,
  SwitchRow,
  type FieldProps,
} from '../../../components';
import { useServices } from '../../../hooks/useAppRuntime';
import { t } from '../../../i18n';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import { useDatePicker } from '../../shared/useDatePicker';

/** The Activated switch and its date. Switching it off and on again restores that date. */
export const ActivationField = memo(function ActivationField({
  value,
  onChange,
}: FieldProps<string | null>): ReactElement {
  const { clock } = useServices();
  const { formatDateTime } = useDateFormatter();
  const { openDatePicker, datePickerSheet } = useDatePicker('datetime', date =>
    onChange(date.toISOString()),
  );
  const clearedValueRef = useRef<string | null>(null);

  function setActivated(isActivated: boolean): void {
    if (isActivated) {
      onChange(clearedValueRef.current ?? clock.getNow().toISOString());
    } else {
      clearedValueRef.current = value;
      onChange(null);
    }
  }

  return (
    <View>
      <RowGroup>
        <SwitchRow
          icon="creation"
          title={t('sigil.activated')}
          caption={
            value === null
              ? t('sigil.activatedHint')
              : formatDateTime(new Date(value), 'dateLong')
          }
          value={value !== null}
          onChange={setActivated}
        />
        {value !== null && (
          <ListRow
            icon="calendar-edit"
            color="accent"
            title={t('sigil.changeActivationDate')}
            onPress={() => openDatePicker(new Date(value))}
          />
        )}
      </RowGroup>
      {datePickerSheet}
    </View>
  );
});
