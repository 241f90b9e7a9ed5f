import { screen } from '@testing-library/react-native';
import { updateSettings } from '../../src/operations/updateSettings';
import {
  createDiagnosticsQueue,
  DIAGNOSTICS_QUEUE_PATH,
} from '../../src/services/diagnosticsQueue';
import {
  countRows,
  createTestServices,
  failStatements,
  openTestJournal,
} from '../support/journal';
import {
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';
import { leaveAndReturn, renderUnlockedApp } from './lockSteps';
import { saveNewSpell } from './spellSteps';

async function openSettings(services = createTestServices()) {
  await renderApp(services);
  await pressButton('Settings');
  return services;
}

async function saveSpellAndOpenSettings() {
  await saveNewSpell(['1 hour']);
  await pressButton('Back');
  await pressButton('Settings');
}

function getRowValue(name) {
  return screen.getByRole('button', { name }).props.accessibilityValue.text;
}

describe('reminders', () => {
  it('previews both notification texts', async () => {
    await openSettings();
    await pressButton('Wording');
    expect(screen.getByText('You have a note to revisit.')).toBeOnTheScreen();
    expect(screen.getByText('How did your spell manifest?')).toBeOnTheScreen();
  });

  it('rewrites a pending notification when the wording changes', async () => {
    const { scheduler } = await renderApp();
    await saveSpellAndOpenSettings();
    await pressButton('Wording');
    await pressControl('radio', /^Direct/);
    expect([...scheduler.pending.values()]).toMatchObject([
      { title: 'Follow-up', body: 'How did your spell manifest?' },
    ]);
  });

  it('requests a permission that was never requested', async () => {
    await openSettings();
    expect(getRowValue('Notifications')).toBe('Not set up');
    await pressButton('Notifications');
    expect(getRowValue('Notifications')).toBe('Allowed');
  });

  it('opens the system settings after a refusal', async () => {
    const { scheduler } = await renderApp();
    scheduler.promptAnswer = 'denied';
    await saveSpellAndOpenSettings();
    expect(getRowValue('Notifications')).toBe('Off');
    await pressButton('Notifications');
    expect(scheduler.openedSettings).toEqual(['notifications']);
  });

  it('opens the system settings for exact alarms', async () => {
    const { scheduler } = await openSettings();
    await pressButton('Exact timing');
    expect(scheduler.openedSettings).toEqual(['exactAlarms']);
  });

  it('reads the exact-alarm status again on return', async () => {
    const services = await openSettings();
    services.scheduler.permission.exactAlarms = 'denied';
    await leaveAndReturn(services);
    expect(getRowValue('Exact timing')).toBe('Off');
  });

  it('has no exact-alarm row on iOS', async () => {
    const services = createTestServices();
    services.scheduler.permission.exactAlarms = 'notRequired';
    await openSettings(services);
    expect(screen.queryByText('Exact timing')).toBeNull();
  });
});

describe('journal', () => {
  it('keeps the hemisphere across a restart', async () => {
    const services = await openSettings();
    await pressButton('Hemisphere');
    await pressControl('radio', /^Southern/);
    await restartApp(services);
    await pressButton('Settings');
    expect(getRowValue('Hemisphere')).toBe('Southern');
  });

  it('shows the date of the last backup', async () => {
    const context = await openTestJournal();
    await updateSettings(context, { lastBackupAt: '2027-01-03T10:00:00.000Z' });
    await openSettings(context.services);
    expect(getRowValue('Back up or restore')).toBe('3 Jan');
  });
});

describe('about', () => {
  it('shows the installed version', async () => {
    await openSettings({ ...createTestServices(), appVersion: '2.3.4' });
    expect(screen.getByText('Evenfall 2.3.4')).toBeOnTheScreen();
  });

  it.each([
    [false, /This version sends them nowhere/],
    [true, /They are sent to Evenfall’s makers/],
  ])('describes diagnostics for hasEndpoint %s', async (hasEndpoint, text) => {
    const { diagnostics } = await openSettings();
    diagnostics.hasEndpoint = hasEndpoint;
    await pressButton('Your privacy');
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('opens the licence of a typeface', async () => {
    await openSettings();
    await pressButton('Credits');
    await pressButton(/^Crimson Pro/);
    expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });
});

describe('diagnostics', () => {
  function createServicesWithQueue() {
    const services = createTestServices();
    return { ...services, diagnostics: createDiagnosticsQueue(services) };
  }

  async function readQueueAfterFailedLaunch(services) {
    failStatements(services, /^PRAGMA/);
    await restartApp(services);
    return services.files.contents.get(DIAGNOSTICS_QUEUE_PATH);
  }

  it('records a database that fails to open', async () => {
    const services = await renderApp(createServicesWithQueue());
    expect(await readQueueAfterFailedLaunch(services)).toMatch('openDatabase');
  });

  it('records nothing after an opt-out, even before the database opens', async () => {
    const services = await openSettings(createServicesWithQueue());
    await pressControl('switch', 'Anonymous diagnostics');
    expect(await readQueueAfterFailedLaunch(services)).toBeUndefined();
  });

  it('records again after an opt-in', async () => {
    const services = await openSettings(createServicesWithQueue());
    await pressControl('switch', 'Anonymous diagnostics');
    await pressControl('switch', 'Anonymous diagnostics');
    expect(await readQueueAfterFailedLaunch(services)).toMatch('openDatabase');
  });

  it('flushes at launch and on each return', async () => {
    const services = await renderApp();
    await leaveAndReturn(services);
    expect(services.diagnostics.flushCount).toBe(2);
  });
});

describe('Delete all', () => {
  const CONFIRMATION_LABEL = 'Type DELETE to confirm';

  async function typeConfirmation(text) {
    await pressButton('Delete all data');
    await typeText(CONFIRMATION_LABEL, text);
  }

  it.each(['', 'DELET', 'DELETE ALL'])('is refused for "%s"', async text => {
    await openSettings();
    await typeConfirmation(text);
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('ignores case and the space that a keyboard adds', async () => {
    await openSettings();
    await typeConfirmation('Delete ');
    expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
  });

  it('asks for the word again after Cancel', async () => {
    await openSettings();
    await typeConfirmation('DELETE');
    await pressButton('Cancel');
    await pressButton('Delete all data');
    expect(screen.getByLabelText(CONFIRMATION_LABEL)).toHaveDisplayValue('');
  });

  it('leaves an empty Home without the lock', async () => {
    const services = await renderUnlockedApp();
    await saveSpellAndOpenSettings();
    await typeConfirmation('DELETE');
    await pressButton('Delete');
    await leaveAndReturn(services);
    expect(screen.getByText(/Your grimoire is empty/)).toBeVisible();
  });

  it('leaves a journal that schedules a new follow-up', async () => {
    const { scheduler } = await openSettings();
    await typeConfirmation('DELETE');
    await pressButton('Delete');
    await saveNewSpell(['1 hour']);
    expect(scheduler.pending.size).toBe(1);
  });

  it('keeps the journal and says so when it fails', async () => {
    const services = await renderApp();
    await saveSpellAndOpenSettings();
    await typeConfirmation('DELETE');
    failStatements(services, /^COMMIT/);
    await pressButton('Delete');
    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(countRows(services, 'entries')).toBe(1);
  });
});
