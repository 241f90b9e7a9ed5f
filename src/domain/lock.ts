import { millisecondsInSecond } from 'date-fns/constants';
import type { Settings } from './settings';

export const MAX_BIOMETRIC_FAILURE_COUNT = 3;
export const SYSTEM_UI_EXEMPTION_MS = 30_000;
/** Android delivers the result of system UI shortly before it reports `active`. */
export const RESUME_GRACE_PERIOD_MS = 2_000;

/** The `passcode` prompt of either platform also accepts a biometric. */
export type AuthenticationMethod = 'biometric' | 'passcode';
export type AuthenticationResult =
  'succeeded' | 'cancelled' | 'failed' | 'lockedOut';

type LockSettings = Pick<Settings, 'lockEnabled' | 'lockTimeoutSec'>;

interface BackgroundPeriod {
  startedAtMs: number;
  /** A return at or after this time locks the journal and prompts. */
  expiresAtMs: number;
  /** The period began under system UI that the app opened. */
  isExempt: boolean;
}

export interface LockState {
  settings: LockSettings;
  isLocked: boolean;
  isAppActive: boolean;
  /** `pending` opens by itself as soon as the app is active. */
  prompt: 'closed' | 'pending' | 'open';
  /** Failed prompts since the last successful one. */
  failureCount: number;
  background: BackgroundPeriod | null;
  systemUiCount: number;
  /** A `background` event before this time is attributed to system UI or the prompt. */
  exemptUntilMs: number | null;
}

export type LockEvent =
  | { type: 'active' | 'inactive' | 'background' }
  | { type: 'systemUiOpened' | 'systemUiClosed' | 'promptOpened' }
  | { type: 'promptClosed'; result: AuthenticationResult }
  | { type: 'settingsChanged'; settings: LockSettings };

export function createLockState(settings: LockSettings): LockState {
  return {
    settings,
    isLocked: settings.lockEnabled,
    isAppActive: false,
    prompt: settings.lockEnabled ? 'pending' : 'closed',
    failureCount: 0,
    background: null,
    systemUiCount: 0,
    exemptUntilMs: null,
  };
}

export function shouldOpenPrompt(state: LockState): boolean {
  return state.prompt === 'pending' && state.isAppActive;
}

export function requiresPasscode(state: LockState): boolean {
  return state.failureCount >= MAX_BIOMETRIC_FAILURE_COUNT;
}

/** The OS redraws the last frame before it reports `active`, so content is hidden on leaving, not on expiry. */
export function isContentHidden(state: LockState): boolean {
  return (
    state.isLocked || (state.settings.lockEnabled && state.background !== null)
  );
}

/** Hiding an overlay unmounts it, so one that awaits system UI stays. */
export function areOverlaysHidden(state: LockState): boolean {
  return (
    state.isLocked || (isContentHidden(state) && !state.background?.isExempt)
  );
}

function getTimeoutMs({ isLocked, settings }: LockState): number {
  return isLocked ? 0 : settings.lockTimeoutSec * millisecondsInSecond;
}

function lockIfExpired(state: LockState, nowMs: number): LockState {
  const { background, settings, prompt } = state;
  const hasExpired =
    background !== null &&
    (nowMs >= background.expiresAtMs || nowMs < background.startedAtMs);
  if (!settings.lockEnabled || !hasExpired) {
    return state;
  }
  return {
    ...state,
    isLocked: true,
    prompt: prompt === 'open' ? 'open' : 'pending',
  };
}

function enterBackground(state: LockState, nowMs: number): LockState {
  const exemptionMs = (state.exemptUntilMs ?? nowMs) - nowMs;
  // A longer exemptionMs means that the clock moved backward.
  const isExempt = exemptionMs > 0 && exemptionMs <= SYSTEM_UI_EXEMPTION_MS;
  const background = state.background ?? {
    startedAtMs: nowMs,
    expiresAtMs:
      nowMs + Math.max(getTimeoutMs(state), isExempt ? exemptionMs : 0),
    isExempt,
  };
  return lockIfExpired({ ...state, isAppActive: false, background }, nowMs);
}

function enterForeground(state: LockState, nowMs: number): LockState {
  const { isLocked, prompt } = lockIfExpired(state, nowMs);
  // Android never answers a prompt that was requested as the app stopped. It must not block the next one.
  const isPromptStale = prompt === 'open' && state.background !== null;
  return {
    ...state,
    isLocked,
    isAppActive: true,
    prompt: isPromptStale ? 'closed' : prompt,
    background: null,
  };
}

function startExemption(state: LockState, nowMs: number): LockState {
  return { ...state, exemptUntilMs: nowMs + SYSTEM_UI_EXEMPTION_MS };
}

function endExemption(state: LockState, nowMs: number): LockState {
  const { background, systemUiCount } = state;
  if (systemUiCount > 0) {
    return state;
  }
  return {
    ...state,
    exemptUntilMs: null,
    background: background && {
      ...background,
      expiresAtMs: Math.max(
        background.startedAtMs + getTimeoutMs(state),
        Math.min(background.expiresAtMs, nowMs + RESUME_GRACE_PERIOD_MS),
      ),
    },
  };
}

/** Time spent in the prompt does not count toward the timeout. */
function restartBackgroundPeriod(state: LockState, nowMs: number): LockState {
  return {
    ...state,
    exemptUntilMs: null,
    background: state.background && {
      ...state.background,
      startedAtMs: nowMs,
      expiresAtMs:
        nowMs + Math.max(getTimeoutMs(state), RESUME_GRACE_PERIOD_MS),
    },
  };
}

function unlockJournal(state: LockState): LockState {
  return { ...state, isLocked: false, prompt: 'closed', failureCount: 0 };
}

const FAILURE_INCREMENTS = {
  cancelled: 0,
  failed: 1,
  lockedOut: MAX_BIOMETRIC_FAILURE_COUNT,
};

function closePrompt(
  state: LockState,
  result: AuthenticationResult,
  nowMs: number,
): LockState {
  if (result === 'succeeded') {
    return restartBackgroundPeriod(unlockJournal(state), nowMs);
  }
  if (!state.isLocked) {
    return endExemption({ ...state, prompt: 'closed' }, nowMs);
  }
  const failureCount = state.failureCount + FAILURE_INCREMENTS[result];
  const shouldFallBack =
    !requiresPasscode(state) && failureCount >= MAX_BIOMETRIC_FAILURE_COUNT;
  return restartBackgroundPeriod(
    { ...state, failureCount, prompt: shouldFallBack ? 'pending' : 'closed' },
    nowMs,
  );
}

/** Returns the state after `event`, which occurred at `nowMs`. */
export function reduceLockState(
  state: LockState,
  event: LockEvent,
  nowMs: number,
): LockState {
  switch (event.type) {
    case 'active':
      return enterForeground(state, nowMs);
    // Face ID and Control Center make the app inactive, so this starts no timeout.
    case 'inactive':
      return { ...state, isAppActive: false };
    case 'background':
      return enterBackground(state, nowMs);
    case 'systemUiOpened':
      return startExemption(
        { ...state, systemUiCount: state.systemUiCount + 1 },
        nowMs,
      );
    case 'systemUiClosed':
      return endExemption(
        { ...state, systemUiCount: state.systemUiCount - 1 },
        nowMs,
      );
    case 'promptOpened':
      return startExemption({ ...state, prompt: 'open' }, nowMs);
    case 'promptClosed':
      return closePrompt(state, event.result, nowMs);
    case 'settingsChanged':
      return {
        ...(event.settings.lockEnabled ? state : unlockJournal(state)),
        settings: event.settings,
      };
  }
}
