import { useState, type ReactNode } from 'react';
import { Button, Sheet } from '../../components';
import { useServices } from '../../hooks/useAppRuntime';
import { useRunOperation } from '../../hooks/useRunOperation';
import { t } from '../../i18n';
import type { DatePickerMode } from '../../services/DatePicker';

interface DatePickerControls {
  openDatePicker(initialDate: Date): void;
  /** Must be rendered by the caller. */
  datePickerSheet: ReactNode;
}

/** Presents the platform's date picker and passes the confirmed date to `onPick`. */
export function useDatePicker(
  mode: DatePickerMode,
  onPick: (date: Date) => void,
): DatePickerControls {
  const { datePicker, clock } = useServices();
  const runOperation = useRunOperation();
  const [isVisible, setIsVisible] = useState(false);
  const [date, setDate] = useState(() => clock.getNow());

  if (datePicker.presentation === 'dialog') {
    return {
      openDatePicker: initialDate =>
        runOperation(async () => {
          const pickedDate = await datePicker.pickDate(initialDate, mode);
          if (pickedDate) {
            onPick(pickedDate);
          }
        }),
      datePickerSheet: null,
    };
  }

  function confirmDate(): void {
    setIsVisible(false);
    onPick(date);
  }

  return {
    openDatePicker(initialDate) {
      setDate(initialDate);
      setIsVisible(true);
    },
    datePickerSheet: (
      <Sheet
        isVisible={isVisible}
        title={t('editor.dateSheetTitle')}
        onClose={() => setIsVisible(false)}
        footer={<Button label={t('common.done')} onPress={confirmDate} />}
      >
        <datePicker.InlinePicker value={date} mode={mode} onChange={setDate} />
      </Sheet>
    ),
  };
}
