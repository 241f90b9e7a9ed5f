import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { Checkbox, type ControlsProps } from './controls';

const INEXACT_DELAY_MS = 10 * millisecondsInMinute;

export function NotificationControls({
  services: { scheduler, lifecycle },
}: ControlsProps): ReactElement {
  // A person changes a permission in the system settings, which takes the app out of the foreground.
  function returnFromSettings(): void {
    const state = lifecycle.getState();
    lifecycle.setState('inactive');
    lifecycle.setState(state);
  }

  function denyNotifications(isDenied: boolean): void {
    scheduler.promptAnswer = isDenied ? 'denied' : 'granted';
    scheduler.permission.notifications = scheduler.promptAnswer;
    returnFromSettings();
  }

  function denyExactAlarms(isDenied: boolean): void {
    scheduler.permission.exactAlarms = isDenied ? 'denied' : 'granted';
    scheduler.deliveryDelayMs = isDenied ? INEXACT_DELAY_MS : 0;
    returnFromSettings();
  }

  function tapNotification(id: string): void {
    lifecycle.setState('active');
    scheduler.tapNotification(id);
  }

  return (
    <fieldset>
      <legend>Notifications</legend>
      <p>
        {scheduler.pending.size} pending, {scheduler.displayed.size} delivered
      </p>
      {[...scheduler.displayed].map(([id, { title, body }]) => (
        <button
          key={id}
          className="notification"
          onClick={() => tapNotification(id)}
        >
          <strong>{title}</strong>
          <br />
          {body}
        </button>
      ))}
      <Checkbox
        label="Deny notifications"
        value={scheduler.promptAnswer === 'denied'}
        onChange={denyNotifications}
      />
      <Checkbox
        label="Deny exact alarms"
        value={scheduler.permission.exactAlarms === 'denied'}
        onChange={denyExactAlarms}
      />
      <Checkbox
        label="Fail scheduling"
        value={scheduler.shouldFailScheduling}
        onChange={shouldFail => (scheduler.shouldFailScheduling = shouldFail)}
      />
      {scheduler.openedSettings.length > 0 && (
        <p>Opened system settings: {scheduler.openedSettings.at(-1)}</p>
      )}
    </fieldset>
  );
}
