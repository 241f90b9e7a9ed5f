import type { CSSProperties, ReactElement } from 'react';
import type { AuthenticationResult } from '../../src/domain/lock';
import { Checkbox, type ControlsProps } from './controls';

const ANSWERS: [string, AuthenticationResult][] = [
  ['Accept', 'succeeded'],
  ['Reject', 'failed'],
  ['Lock out', 'lockedOut'],
  ['Cancel prompt', 'cancelled'],
];

// The app waits for an answer, so the prompt stays in view however the panel is scrolled.
const PROMPT_STYLE: CSSProperties = {
  position: 'fixed',
  inset: '16px 16px auto auto',
};

export function LockControls({
  services: { biometrics, diagnostics },
}: ControlsProps): ReactElement {
  const { openPrompt } = biometrics;
  return (
    <fieldset>
      <legend>Lock and diagnostics</legend>
      {openPrompt && (
        <dialog open style={PROMPT_STYLE}>
          <p>
            System prompt {biometrics.promptedMethods.length} (
            {openPrompt.method}): {openPrompt.message}
          </p>
          {ANSWERS.map(([label, result]) => (
            <button
              key={result}
              onClick={() =>
                biometrics.openPrompt && biometrics.answerPrompt(result)
              }
            >
              {label}
            </button>
          ))}
        </dialog>
      )}
      <Checkbox
        label="Fingerprint enrolled"
        value={biometrics.isEnrolled}
        onChange={isEnrolled => (biometrics.isEnrolled = isEnrolled)}
      />
      <Checkbox
        label="Passcode set"
        value={biometrics.isPasscodeSet}
        onChange={isSet => (biometrics.isPasscodeSet = isSet)}
      />
      <p>{diagnostics.events.length} diagnostic events queued</p>
    </fieldset>
  );
}
