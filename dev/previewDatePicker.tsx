import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';
import type {
  DatePicker,
  InlineDatePickerProps,
} from '../src/services/DatePicker';

function InlinePicker({
  value,
  mode,
  onChange,
}: InlineDatePickerProps): ReactElement {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm";
  return (
    <input
      aria-label="Date"
      className="date-picker"
      type={mode === 'date' ? 'date' : 'datetime-local'}
      min={format(new Date(1900, 0, 1), pattern)}
      max={format(new Date(2100, 11, 31), pattern)}
      required
      defaultValue={format(value, pattern)}
      onChange={({ target }) =>
        target.validity.valid && onChange(parse(target.value, pattern, value))
      }
    />
  );
}

export const previewDatePicker: DatePicker = {
  presentation: 'inline',
  InlinePicker,
};
