import type { ReactElement } from 'react';
import {
  PHONE_INSETS,
  previewOptions,
  setPreviewOption,
} from '../previewOptions';
import { Checkbox, Select, type ControlsProps } from './controls';

export function PhoneControls({
  services: { lifecycle },
  onRestart,
}: ControlsProps & { onRestart(): void }): ReactElement {
  return (
    <fieldset>
      <legend>Phone</legend>
      <Checkbox
        label="In background"
        value={lifecycle.getState() === 'background'}
        onChange={isInBackground =>
          lifecycle.setState(isInBackground ? 'background' : 'active')
        }
      />
      <button onClick={onRestart}>Restart app</button>
      <Select
        label="Screen"
        value={previewOptions.size}
        options={Object.keys(PHONE_INSETS)}
        onChange={size => setPreviewOption('size', size)}
      />
      <Select
        label="Text scale"
        value={previewOptions.textScale}
        options={['1', '1.3', '2']}
        onChange={scale => setPreviewOption('textScale', scale)}
      />
    </fieldset>
  );
}
