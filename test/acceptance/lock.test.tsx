import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
} from 'react-native';
import { failStatements } from '../support/journal';
import {
  actAndSettle,
  advanceClock,
  chooseEntryAction,
  killApp,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setLifecycleState,
} from '../support/renderApp';
import {
  answerPrompt,
  leaveAndReturn,
  renderLockedApp,
  renderUnlockedApp,
} from './lockSteps';
import {
  fillNewSpell,
  saveNewSpell,
  SPELL_INTENT,
  SPELL_TITLE,
  tapFirstNotification,
} from './spellSteps';

const LOCK_SWITCH = 'Fingerprint or face lock';
const LOCKED_TEXT = 'Your journal is locked.';
const HOME_TEXT = /Your grimoire is empty/;
const WITH_HIDDEN = { includeHiddenElements: true };

function getLockSwitch() {
  return screen.getByRole('switch', { name: LOCK_SWITCH });
}

async function pressLockSwitch() {
  await pressButton('Settings');
  await pressControl('switch', LOCK_SWITCH);
}

/** Returns a function that presses Android Back: the newest handler runs first. */
function installBackButton() {
  const handlers = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  return () =>
    actAndSettle(() => [...handlers].reverse().some(handler => handler()));
}

describe('acceptance check 8: lock', () => {
  async function lockOverSpell() {
    const services = await renderApp();
    await pressLockSwitch();
    await answerPrompt(services, 'succeeded');
    await pressButton('Back');
    await fillNewSpell();
    expect(screen.getByDisplayValue(SPELL_TITLE)).toBeVisible();
    await leaveAndReturn(services);
    return services;
  }

  it('shows the lock screen after a return from the background', async () => {
    await lockOverSpell();
    expect(screen.getByText(LOCKED_TEXT)).toBeVisible();
  });

  it('keeps the content hidden after a failed biometric', async () => {
    await answerPrompt(await lockOverSpell(), 'failed');
    expect(
      screen.getByDisplayValue(SPELL_TITLE, WITH_HIDDEN),
    ).not.toBeVisible();
  });

  it('announces a failed biometric to a screen reader', async () => {
    const services = await lockOverSpell();
    AccessibilityInfo.announceForAccessibility.mockClear();
    await answerPrompt(services, 'failed');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('That wasn’t recognised.'),
    );
  });

  it('offers a screen reader only the two ways to unlock', async () => {
    await lockOverSpell();
    expect(
      screen
        .getAllByRole('button')
        .map(({ props }) => props.accessibilityLabel),
    ).toEqual(['Use passcode', 'Unlock']);
  });
});

describe('launch', () => {
  it('mounts no journal screen before the first unlock', async () => {
    await renderLockedApp();
    expect(screen.getByText(LOCKED_TEXT)).toBeVisible();
    expect(screen.queryByLabelText('New entry', WITH_HIDDEN)).toBeNull();
  });

  it('opens Home after exactly one prompt', async () => {
    const { biometrics } = await renderUnlockedApp();
    expect(screen.getByText(HOME_TEXT)).toBeVisible();
    expect(biometrics.promptedMethods).toEqual(['biometric']);
  });

  it('restores text that was typed before a failed unlock and a kill', async () => {
    const services = await renderUnlockedApp();
    await fillNewSpell();
    await leaveAndReturn(services);
    await answerPrompt(services, 'failed');
    await restartApp(services);
    await answerPrompt(services, 'succeeded');
    await pressButton(new RegExp(SPELL_TITLE));
    expect(screen.getByDisplayValue(SPELL_INTENT)).toBeOnTheScreen();
  });
});

describe('return from the background', () => {
  it('resumes the interrupted editor after one more prompt', async () => {
    const services = await renderUnlockedApp();
    await fillNewSpell();
    await leaveAndReturn(services);
    await answerPrompt(services, 'succeeded');
    expect(screen.getByDisplayValue(SPELL_INTENT)).toBeVisible();
    expect(services.biometrics.promptedMethods).toHaveLength(2);
  });

  it('does not prompt within the timeout', async () => {
    const services = await renderUnlockedApp({ lockTimeoutSec: 60 });
    await leaveAndReturn(services, 59_000);
    expect(screen.getByText(HOME_TEXT)).toBeVisible();
  });

  it.each([
    ['the timeout passed', 60_000],
    ['the clock moved backward', -1_000],
  ])('locks when %s', async (_name, durationMs) => {
    const services = await renderUnlockedApp({ lockTimeoutSec: 60 });
    await leaveAndReturn(services, durationMs);
    expect(screen.getByText(LOCKED_TEXT)).toBeVisible();
  });

  it('leaves no content in the last frame before the timeout', async () => {
    const services = await renderUnlockedApp({ lockTimeoutSec: 60 });
    await setLifecycleState(services, 'background');
    expect(screen.getByText(HOME_TEXT, WITH_HIDDEN)).not.toBeVisible();
  });

  it('dismisses the keyboard', async () => {
    const services = await renderUnlockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await leaveAndReturn(services);
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('dismisses a keyboard that opens under the lock', async () => {
    await leaveAndReturn(await renderUnlockedApp());
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await actAndSettle(() =>
      DeviceEventEmitter.emit('keyboardDidShow', {
        endCoordinates: { height: 300 },
      }),
    );
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('removes an open dialog until the unlock', async () => {
    const services = await renderUnlockedApp();
    await saveNewSpell();
    await chooseEntryAction('Delete entry');
    await leaveAndReturn(services);
    expect(screen.queryByText('Delete this entry?', WITH_HIDDEN)).toBeNull();
    await answerPrompt(services, 'succeeded');
    expect(screen.getByText('Delete this entry?')).toBeOnTheScreen();
  });

  it('removes a toast', async () => {
    const services = await renderUnlockedApp();
    await pressLockSwitch();
    await answerPrompt(services, 'failed');
    const toast = screen.getByText(/the lock is unchanged/);
    await setLifecycleState(services, 'background');
    expect(toast).not.toBeOnTheScreen();
  });

  it('does not lock for the Android permission dialog', async () => {
    const services = await renderUnlockedApp();
    const { scheduler, lifecycle } = services;
    scheduler.requestPermission = () => {
      lifecycle.setState('background');
      return scheduler.getPermission();
    };
    await saveNewSpell(['1 hour']);
    expect(lifecycle.getState()).toBe('background');
    await setLifecycleState(services, 'active');
    expect(screen.getByText(SPELL_TITLE)).toBeOnTheScreen();
  });
});

describe('cancelled prompt', () => {
  it('does not open again by itself', async () => {
    const services = await renderLockedApp();
    await answerPrompt(services, 'cancelled');
    expect(services.biometrics.promptedMethods).toHaveLength(1);
  });

  it('opens once when Unlock is pressed twice', async () => {
    const services = await renderLockedApp();
    await answerPrompt(services, 'cancelled');
    await pressButton('Unlock');
    await pressButton('Unlock');
    expect(services.biometrics.promptedMethods).toHaveLength(2);
  });

  async function pressBackTwiceOverSettings() {
    const pressBack = installBackButton();
    const services = await renderUnlockedApp();
    await pressButton('Settings');
    await leaveAndReturn(services);
    await answerPrompt(services, 'cancelled');
    await pressBack();
    await pressBack();
    await leaveAndReturn(services);
    return services;
  }

  it('stays locked after Android Back twice and a reopen', async () => {
    await pressBackTwiceOverSettings();
    expect(screen.getByText(LOCKED_TEXT)).toBeVisible();
  });

  it('keeps Android Back from closing the hidden screen', async () => {
    await answerPrompt(await pressBackTwiceOverSettings(), 'succeeded');
    expect(getLockSwitch()).toBeOnTheScreen();
  });
});

describe('passcode', () => {
  it('is requested after three failed prompts', async () => {
    const services = await renderLockedApp();
    await answerPrompt(services, 'failed');
    await pressButton('Unlock');
    await answerPrompt(services, 'failed');
    await pressButton('Unlock');
    await answerPrompt(services, 'failed');
    expect(services.biometrics.promptedMethods).toEqual([
      'biometric',
      'biometric',
      'biometric',
      'passcode',
    ]);
  });

  it('is requested when a locked-out OS refuses without showing a prompt', async () => {
    const authenticate = jest.fn(async method =>
      method === 'biometric' ? 'lockedOut' : 'succeeded',
    );
    await renderLockedApp({ authenticate });
    expect(await screen.findByText(HOME_TEXT)).toBeVisible();
  });

  it('unlocks when every fingerprint was removed', async () => {
    const { biometrics } = await renderUnlockedApp({ isEnrolled: false });
    expect(biometrics.promptedMethods).toEqual(['passcode']);
    expect(screen.getByText(HOME_TEXT)).toBeVisible();
  });

  it('can be chosen before any failure', async () => {
    const services = await renderLockedApp();
    await answerPrompt(services, 'cancelled');
    await pressButton('Use passcode');
    expect(services.biometrics.openPrompt.method).toBe('passcode');
  });

  it('is requested when the device checks fail', async () => {
    const { biometrics } = await renderLockedApp({ shouldFailChecks: true });
    expect(screen.getByText(LOCKED_TEXT)).toBeVisible();
    expect(biometrics.promptedMethods).toEqual(['passcode']);
  });

  it('turns the lock off and says so when the phone has none', async () => {
    await renderLockedApp({ isPasscodeSet: false });
    expect(await screen.findByText('The lock is off')).toBeOnTheScreen();
    await pressButton('Got it');
    await pressButton('Settings');
    expect(getLockSwitch()).not.toBeChecked();
  });
});

describe('notification tap', () => {
  it.each([
    [
      'the background',
      services => setLifecycleState(services, 'background'),
      services => setLifecycleState(services, 'active'),
    ],
    ['a cold start', killApp, renderApp],
  ])(
    'from %s opens the review only after the unlock',
    async (_name, leaveApp, openApp) => {
      const services = await renderUnlockedApp();
      await saveNewSpell(['1 hour']);
      await leaveApp(services);
      await advanceClock(services, millisecondsInHour);
      await tapFirstNotification(services);
      await openApp(services);
      expect(screen.queryByText('Save review', WITH_HIDDEN)).toBeNull();
      await answerPrompt(services, 'succeeded');
      expect(await screen.findByText('Save review')).toBeOnTheScreen();
    },
  );
});

describe('lock setting', () => {
  it('turns on with a biometric, never the passcode', async () => {
    const services = await renderApp();
    await pressLockSwitch();
    await answerPrompt(services, 'succeeded');
    expect(getLockSwitch()).toBeChecked();
    expect(services.biometrics.promptedMethods).toEqual(['biometric']);
  });

  it.each(['failed', 'cancelled', 'lockedOut'])(
    'stays off after the result %s',
    async result => {
      const services = await renderApp();
      await pressLockSwitch();
      await answerPrompt(services, result);
      expect(getLockSwitch()).not.toBeChecked();
    },
  );

  it('explains that a fingerprint or face must be enrolled', async () => {
    const { biometrics } = await renderApp();
    biometrics.isEnrolled = false;
    await pressLockSwitch();
    expect(screen.getByText('Set up your phone first')).toBeOnTheScreen();
  });

  it('stays off with a message when it cannot be saved', async () => {
    const services = await renderApp();
    await pressLockSwitch();
    failStatements(services, /^COMMIT/);
    await answerPrompt(services, 'succeeded');
    expect(getLockSwitch()).not.toBeChecked();
    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  });

  it('turns off after authentication', async () => {
    const services = await renderUnlockedApp();
    await pressLockSwitch();
    await answerPrompt(services, 'succeeded');
    await leaveAndReturn(services);
    expect(getLockSwitch()).not.toBeChecked();
  });

  it('stays on without authentication', async () => {
    const services = await renderUnlockedApp();
    await pressLockSwitch();
    await answerPrompt(services, 'cancelled');
    expect(getLockSwitch()).toBeChecked();
  });

  it('applies a new timeout at once', async () => {
    const services = await renderUnlockedApp();
    await pressButton('Settings');
    await pressButton('Lock after');
    await pressControl('radio', '5 minutes');
    await leaveAndReturn(services, 299_000);
    expect(getLockSwitch()).toBeVisible();
  });
});
