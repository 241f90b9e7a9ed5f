import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createLockState,
  reduceLockState,
  requiresPasscode,
  type AuthenticationMethod,
  type AuthenticationResult,
  type LockEvent,
  type LockState,
} from '../domain/lock';
import type { Settings } from '../domain/settings';
import {
  recordFailure,
  type OperationContext,
} from '../operations/OperationContext';
import { updateSettings } from '../operations/updateSettings';

export type LockChangeResult = AuthenticationResult | 'unavailable';

export interface LockStoreState extends LockState {
  /** The lock turned itself off, and the user has yet to dismiss the notice. */
  wasPasscodeRemoved: boolean;
  dispatchEvent(event: LockEvent): void;
  requestUnlock(
    preferredMethod: AuthenticationMethod,
    promptMessage: string,
  ): Promise<void>;
  /** Needs a successful biometric. Rejects when the setting cannot be saved. */
  enableLock(promptMessage: string): Promise<LockChangeResult>;
  /** Needs a biometric or the passcode. Rejects when the setting cannot be saved. */
  disableLock(promptMessage: string): Promise<LockChangeResult>;
}

/** Connects the state machine in domain/lock.ts to the clock, the prompt and the settings. */
export function createLockStore(
  context: OperationContext,
  initialSettings: Settings,
): StoreApi<LockStoreState> {
  const { biometrics, clock } = context.services;

  function dispatchEvent(event: LockEvent): void {
    store.setState(state =>
      reduceLockState(state, event, clock.getNow().getTime()),
    );
  }

  async function trackPrompt(
    showPrompt: () => Promise<AuthenticationResult>,
  ): Promise<AuthenticationResult> {
    if (store.getState().prompt === 'open') {
      return 'cancelled';
    }
    dispatchEvent({ type: 'promptOpened' });
    const result = await showPrompt();
    dispatchEvent({ type: 'promptClosed', result });
    return result;
  }

  function canUseBiometric(): Promise<boolean> {
    return biometrics.isBiometricAvailable().catch(() => false);
  }

  async function authenticateOwner(
    preferredMethod: AuthenticationMethod,
    promptMessage: string,
  ): Promise<AuthenticationResult> {
    // No prompt can succeed on a phone without a passcode. A failed check must not open the journal.
    if (!(await biometrics.hasDevicePasscode().catch(() => true))) {
      store.setState({ wasPasscodeRemoved: true });
      await updateSettings(context, { lockEnabled: false }).catch(() =>
        recordFailure(context, 'write'),
      );
      return 'succeeded';
    }
    const isBiometricAllowed =
      !requiresPasscode(store.getState()) && (await canUseBiometric());
    return biometrics.authenticate(
      isBiometricAllowed ? preferredMethod : 'passcode',
      promptMessage,
    );
  }

  async function setLockEnabled(
    lockEnabled: boolean,
    showPrompt: () => Promise<AuthenticationResult>,
  ): Promise<AuthenticationResult> {
    const result = await trackPrompt(showPrompt);
    if (result === 'succeeded') {
      await updateSettings(context, { lockEnabled });
    }
    return result;
  }

  const store = createStore<LockStoreState>(() => ({
    ...createLockState(initialSettings),
    wasPasscodeRemoved: false,
    dispatchEvent,
    async requestUnlock(preferredMethod, promptMessage) {
      await trackPrompt(() =>
        authenticateOwner(preferredMethod, promptMessage),
      );
    },
    async enableLock(promptMessage) {
      if (!(await canUseBiometric())) {
        return 'unavailable';
      }
      return setLockEnabled(true, () =>
        biometrics.authenticate('biometric', promptMessage),
      );
    },
    disableLock: promptMessage =>
      setLockEnabled(false, () => authenticateOwner('passcode', promptMessage)),
  }));

  context.events.settingsChanged.subscribe(settings =>
    dispatchEvent({ type: 'settingsChanged', settings }),
  );
  context.events.systemUiChanged.subscribe(change =>
    dispatchEvent({
      type: change === 'opened' ? 'systemUiOpened' : 'systemUiClosed',
    }),
  );
  return store;
}
