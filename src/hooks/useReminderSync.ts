import { millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';
import {
  reconcileFollowUps,
  recreateTriggers,
} from '../operations/reconcileFollowUps';
import { useAppRuntime, useAppStore } from './useAppRuntime';
import { useLifecycleChange } from './useLifecycleChange';

// setTimeout overflows above 24.8 days, so a long wait is split.
const MAX_TIMER_DELAY_MS = millisecondsInHour;

/** Reconciles follow-ups at launch, on foreground, on delivery and when a due time passes. Also stores taps. */
export function useReminderSync(): void {
  const { context, stores } = useAppRuntime();
  const { scheduler, clock } = context.services;
  const nextDueAt = useAppStore('reminders', state => state.nextDueAt);

  useEffect(() => {
    reconcileFollowUps(context);
    return scheduler.onDeliver(() => reconcileFollowUps(context));
  }, [context, scheduler]);

  useEffect(
    () =>
      scheduler.onOpen(pendingFollowUpId =>
        stores.reminders.setState({ pendingFollowUpId }),
      ),
    [scheduler, stores],
  );

  useLifecycleChange(state => state === 'active' && recreateTriggers(context));

  useEffect(() => {
    let cancelTimer: (() => void) | undefined;
    function waitUntilDue(dueAt: string): void {
      const remainingMs = Date.parse(dueAt) - clock.getNow().getTime();
      if (remainingMs > 0) {
        cancelTimer = clock.startTimer(
          () => waitUntilDue(dueAt),
          Math.min(remainingMs, MAX_TIMER_DELAY_MS),
        );
      } else {
        reconcileFollowUps(context);
      }
    }
    if (nextDueAt) {
      waitUntilDue(nextDueAt);
    }
    return () => cancelTimer?.();
  }, [context, clock, nextDueAt]);
}
