import type { ComponentType } from 'react';

export type DatePickerMode = 'date' | 'datetime';

export interface InlineDatePickerProps {
  value: Date;
  mode: DatePickerMode;
  onChange(value: Date): void;
}

/** Android opens system dialogs. iOS supplies a view that the app presents in a sheet. */
export type DatePicker =
  | {
      presentation: 'dialog';
      /** Resolves null when the user cancels. */
      pickDate(value: Date, mode: DatePickerMode): Promise<Date | null>;
    }
  | {
      presentation: 'inline';
      InlinePicker: ComponentType<InlineDatePickerProps>;
    };
