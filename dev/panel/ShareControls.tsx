import type { ReactElement } from 'react';
import { Checkbox, type ControlsProps } from './controls';

export function ShareControls({
  services: { shareSheet },
}: ControlsProps): ReactElement {
  return (
    <fieldset>
      <legend>Share sheet</legend>
      <Checkbox
        label="Fail sharing"
        value={shareSheet.shouldFail}
        onChange={shouldFail => (shareSheet.shouldFail = shouldFail)}
      />
      <pre>{shareSheet.sharedItems.at(-1)?.text ?? 'Nothing shared yet'}</pre>
    </fieldset>
  );
}
