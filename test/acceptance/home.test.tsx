import { screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import {
  addEntry,
  createTestServices,
  failStatements,
  openTestJournal,
} from '../support/journal';
import {
  advanceClock,
  pressButton,
  renderApp,
  restartApp,
  setLifecycleState,
} from '../support/renderApp';
import { setTimeZone } from '../support/timeZone';

async function renderHomeWithFollowUp(schedulerState = {}) {
  const context = await openTestJournal();
  Object.assign(context.services.scheduler, schedulerState);
  await addEntry(context, 'spell', {
    title: 'Honey jar',
    followUpMinutes: [60],
  });
  return renderApp(context.services);
}

describe('moon', () => {
  it('recomputes as time passes', async () => {
    await advanceClock(await renderApp(), 7 * millisecondsInDay);
    expect(screen.getByText('Full Moon')).toBeOnTheScreen();
  });

  it('shows the full moon of 2022-07-13 18:38 UTC on 14 July in Sydney', async () => {
    setTimeZone('Australia/Sydney');
    await renderApp(createTestServices({ now: '2022-07-10T00:00:00Z' }));
    expect(screen.getByText('Thu 14 Jul')).toBeOnTheScreen();
  });
});

it('lists an entry from a year ago under On this day', async () => {
  const context = await openTestJournal();
  await addEntry(context, 'dream', {
    title: 'The hare',
    occurredAt: '2026-01-15T07:00:00Z',
  });
  await renderApp(context.services);
  expect(
    screen.getByRole('button', { name: 'The hare, A year ago · Dream' }),
  ).toBeOnTheScreen();
});

it('does not request notification permission at launch', async () => {
  expect((await renderApp()).scheduler.permissionRequestCount).toBe(0);
});

it('schedules reminders again at launch after the OS lost them', async () => {
  const services = await renderHomeWithFollowUp();
  services.scheduler.pending.clear();
  await restartApp(services);
  expect(services.scheduler.pending.size).toBe(1);
});

describe('with notifications denied', () => {
  it('offers the review when the due time passes', async () => {
    await advanceClock(
      await renderHomeWithFollowUp({ promptAnswer: 'denied' }),
      millisecondsInHour,
    );
    expect(
      screen.getByRole('button', { name: 'Review Honey jar' }),
    ).toBeOnTheScreen();
  });

  it('opens the system settings from the banner', async () => {
    const { scheduler } = await renderHomeWithFollowUp({
      promptAnswer: 'denied',
    });
    await pressButton('Turn on notifications');
    expect(scheduler.openedSettings).toEqual(['notifications']);
  });

  it('schedules the reminder on returning with permission', async () => {
    const services = await renderHomeWithFollowUp({ promptAnswer: 'denied' });
    await setLifecycleState(services, 'background');
    services.scheduler.permission.notifications = 'granted';
    await setLifecycleState(services, 'active');
    expect(services.scheduler.pending.size).toBe(1);
  });
});

it('retries a failed scheduling from the banner', async () => {
  const { scheduler } = await renderHomeWithFollowUp({
    shouldFailScheduling: true,
  });
  scheduler.shouldFailScheduling = false;
  await pressButton('Try again');
  expect(scheduler.pending.size).toBe(1);
});

it('offers the exact alarm setting when it is denied', async () => {
  const { scheduler } = await renderHomeWithFollowUp({
    permission: { notifications: 'granted', exactAlarms: 'denied' },
  });
  await pressButton(/Allow exact timing/);
  expect(scheduler.openedSettings).toEqual(['exactAlarms']);
});

describe('startup', () => {
  it('asks for an update when the database is newer than the app', async () => {
    const services = createTestServices();
    services.databaseFile.selectRows('PRAGMA user_version = 999');
    await renderApp(services);
    expect(
      screen.getByRole('heading', { name: 'Update Evenfall' }),
    ).toBeOnTheScreen();
  });

  it('opens the journal on retry after the database failed to open', async () => {
    const services = createTestServices();
    const stopFailing = failStatements(services, /PRAGMA/);
    await renderApp(services);
    stopFailing();
    await pressButton('Try again');
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});
