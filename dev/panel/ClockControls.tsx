import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import type { ControlsProps } from './controls';

const DURATIONS_MS = {
  '+1 minute': millisecondsInMinute,
  '+1 hour': millisecondsInHour,
  '+1 day': millisecondsInDay,
  '+3 days': 3 * millisecondsInDay,
  '+30 days': 30 * millisecondsInDay,
};

export function ClockControls({
  services: { clock },
}: ControlsProps): ReactElement {
  return (
    <fieldset>
      <legend>Clock</legend>
      <p>{format(clock.getNow(), 'EEEE d MMMM yyyy, HH:mm')}</p>
      {Object.entries(DURATIONS_MS).map(([label, durationMs]) => (
        <button key={label} onClick={() => clock.advanceTime(durationMs)}>
          {label}
        </button>
      ))}
    </fieldset>
  );
}
