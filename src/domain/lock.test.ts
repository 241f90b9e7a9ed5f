import fc from 'fast-check';
import {
  areOverlaysHidden,
  createLockState,
  isContentHidden,
  reduceLockState,
  requiresPasscode,
  RESUME_GRACE_PERIOD_MS,
  shouldOpenPrompt,
} from './lock';

const RESULTS = ['succeeded', 'cancelled', 'failed', 'lockedOut'];
const UNLOCK = ['promptOpened', 'succeeded'];
const FAIL = ['promptOpened', 'failed'];

/** Launches and applies `steps`: an event type, a prompt result, or a number of milliseconds that pass. */
function runSteps(steps, { lockEnabled = true, lockTimeoutSec = 0 } = {}) {
  let state = createLockState({ lockEnabled, lockTimeoutSec });
  let nowMs = 1_000_000_000;
  for (const step of ['active', ...steps.flat()]) {
    if (typeof step === 'number') {
      nowMs += step;
    } else {
      const event = RESULTS.includes(step)
        ? { type: 'promptClosed', result: step }
        : { type: step };
      state = reduceLockState(state, event, nowMs);
    }
  }
  return state;
}

describe('launch', () => {
  it('starts locked and prompts', () => {
    const state = runSteps([]);
    expect(state.isLocked).toBe(true);
    expect(shouldOpenPrompt(state)).toBe(true);
  });

  it('does not prompt while the app is in the background', () => {
    expect(shouldOpenPrompt(runSteps(['background']))).toBe(false);
  });

  it('never locks while the lock is off', () => {
    const steps = ['background', 600_000, 'active'];
    expect(runSteps(steps, { lockEnabled: false }).isLocked).toBe(false);
  });

  it('stays locked through any events without a successful prompt', () => {
    const step = fc.oneof(
      fc.integer({ min: -600_000, max: 600_000 }),
      fc.constantFrom('active', 'inactive', 'background'),
      fc.constantFrom('systemUiOpened', 'systemUiClosed', 'promptOpened'),
      fc.constantFrom('cancelled', 'failed', 'lockedOut'),
    );
    fc.assert(
      fc.property(fc.array(step, { maxLength: 40 }), steps => {
        expect(runSteps(steps).isLocked).toBe(true);
      }),
    );
  });
});

describe('timeout', () => {
  it.each([
    [0, 0, true],
    [60, 59_999, false],
    [60, 60_000, true],
    [300, 299_999, false],
    [300, 300_000, true],
  ])(
    'of %i s after %i ms in the background gives isLocked %s',
    (lockTimeoutSec, elapsedMs, expected) => {
      const steps = [UNLOCK, 'background', elapsedMs, 'active'];
      expect(runSteps(steps, { lockTimeoutSec }).isLocked).toBe(expected);
    },
  );

  it('does not start while the app is only inactive', () => {
    const steps = [UNLOCK, 'inactive', 600_000, 'active'];
    expect(runSteps(steps).isLocked).toBe(false);
  });

  it('does not restart on a repeated background event', () => {
    const steps = [
      UNLOCK,
      'background',
      40_000,
      'background',
      40_000,
      'active',
    ];
    expect(runSteps(steps, { lockTimeoutSec: 60 }).isLocked).toBe(true);
  });

  it('expires when the clock moved backward', () => {
    const steps = [UNLOCK, 'background', -1, 'active'];
    expect(runSteps(steps, { lockTimeoutSec: 300 }).isLocked).toBe(true);
  });

  it('hides content and overlays in the background before it expires', () => {
    const state = runSteps([UNLOCK, 'background'], { lockTimeoutSec: 300 });
    expect(isContentHidden(state)).toBe(true);
    expect(areOverlaysHidden(state)).toBe(true);
  });
});

describe('system UI', () => {
  const OPEN_PICKER = [...UNLOCK, 'systemUiOpened', 'background'];

  it.each([
    [29_999, false],
    [30_000, true],
  ])('open for %i ms gives isLocked %s', (elapsedMs, expected) => {
    const steps = [OPEN_PICKER, elapsedMs, 'systemUiClosed', 'active'];
    expect(runSteps(steps).isLocked).toBe(expected);
  });

  it('is exempt when the app is active before the call settles', () => {
    const steps = [OPEN_PICKER, 5_000, 'active', 'systemUiClosed'];
    expect(runSteps(steps).isLocked).toBe(false);
  });

  it('locks when the call settles and the user stays in another app', () => {
    const steps = [OPEN_PICKER, 'systemUiClosed', RESUME_GRACE_PERIOD_MS];
    expect(runSteps([...steps, 'active']).isLocked).toBe(true);
  });

  it('does not exempt a background event after the call settled', () => {
    const steps = [UNLOCK, 'systemUiOpened', 'systemUiClosed', 'background'];
    expect(runSteps(steps).isLocked).toBe(true);
  });

  it.each([30_000, -1])(
    'does not exempt a background event %i ms after the call began',
    elapsedMs => {
      const steps = [UNLOCK, 'systemUiOpened', elapsedMs, 'background'];
      expect(runSteps(steps).isLocked).toBe(true);
    },
  );

  it('stays exempt until the last of two calls settles', () => {
    const steps = [OPEN_PICKER, 'systemUiOpened', 'systemUiClosed', 10_000];
    expect(runSteps([...steps, 'active']).isLocked).toBe(false);
  });

  it('does not shorten a longer timeout', () => {
    const steps = [OPEN_PICKER, 'systemUiClosed', 200_000, 'active'];
    expect(runSteps(steps, { lockTimeoutSec: 300 }).isLocked).toBe(false);
  });

  it('keeps the overlay that opened it', () => {
    expect(areOverlaysHidden(runSteps([OPEN_PICKER]))).toBe(false);
  });
});

describe.each([
  ['Face ID, result first', result => ['inactive', result, 'active']],
  ['Face ID, result last', result => ['inactive', 'active', result]],
  [
    'a slow Android passcode, result first',
    result => ['background', 90_000, result, 50, 'active'],
  ],
  [
    'a slow Android passcode, result last',
    result => ['background', 90_000, 'active', 50, result],
  ],
])('the lifecycle events of %s', (_name, createSteps) => {
  it('do not lock again after a success', () => {
    const state = runSteps(['promptOpened', createSteps('succeeded')]);
    expect(state).toMatchObject({ isLocked: false, prompt: 'closed' });
  });

  it('do not prompt again after a cancel', () => {
    const state = runSteps(['promptOpened', createSteps('cancelled')]);
    expect(state).toMatchObject({ isLocked: true, prompt: 'closed' });
  });
});

describe('prompt', () => {
  it('opens again when the user leaves after a cancel and returns', () => {
    const steps = ['promptOpened', 'cancelled', 'background', 'active'];
    const state = runSteps(steps, { lockTimeoutSec: 300 });
    expect(shouldOpenPrompt(state)).toBe(true);
  });

  it('locks again when it succeeded as the user left', () => {
    const steps = ['promptOpened', 'background', 'succeeded', 60_000, 'active'];
    expect(runSteps(steps).isLocked).toBe(true);
  });

  it('does not extend the timeout when it is cancelled in Settings', () => {
    const steps = [UNLOCK, 'promptOpened', 'background', 600_000, 'cancelled'];
    expect(runSteps([...steps, 'active']).isLocked).toBe(true);
  });

  it('counts as closed after a return when the OS never answered it', () => {
    const steps = ['promptOpened', 'background', 60_000, 'active'];
    expect(runSteps(steps).prompt).toBe('closed');
  });
});

describe('passcode fallback', () => {
  it.each([
    ['two failures', false, [FAIL, FAIL]],
    ['three failures', true, [FAIL, FAIL, FAIL]],
    ['an OS lockout', true, ['promptOpened', 'lockedOut']],
    [
      'two failures and a cancel',
      false,
      [FAIL, FAIL, 'promptOpened', 'cancelled'],
    ],
    ['three failures and a success', false, [FAIL, FAIL, FAIL, UNLOCK]],
  ])('after %s is %s', (_name, expected, steps) => {
    expect(requiresPasscode(runSteps(steps))).toBe(expected);
  });

  it('opens by itself after the third failure', () => {
    expect(shouldOpenPrompt(runSteps([FAIL, FAIL, FAIL]))).toBe(true);
  });

  it('does not open again by itself after it fails', () => {
    expect(shouldOpenPrompt(runSteps([FAIL, FAIL, FAIL, FAIL]))).toBe(false);
  });
});
