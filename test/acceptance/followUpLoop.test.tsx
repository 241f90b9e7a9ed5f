import { screen } from '@testing-library/react-native';
import { countRows } from '../support/journal';
import {
  chooseEntryAction,
  pressButton,
  renderApp,
} from '../support/renderApp';
import {
  listFollowUpRows,
  renderAppWithDueSpell,
  saveNewSpell,
  SPELL_INTENT,
  SPELL_TITLE,
  submitReview,
  tapFirstNotification,
} from './spellSteps';

describe('acceptance check 1: fresh install', () => {
  it('shows the empty-state message', async () => {
    await renderApp();
    expect(
      screen.getByText('Your grimoire is empty — begin your first entry.'),
    ).toBeOnTheScreen();
  });

  it('shows the phase and sign of the current moon', async () => {
    await renderApp();
    expect(
      screen.getByRole('button', {
        name: /^First Quarter\. 50% lit · Moon in Aries · 25\.\d°/,
      }),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 2: moon snapshot', () => {
  it('shows the same moon on a new spell as on Home', async () => {
    await renderApp();
    const [illumination, , longitude] = screen
      .getByText(/Moon in Aries/)
      .props.children.split(' · ');
    await saveNewSpell();
    expect(
      screen.getByText(
        `First Quarter in Aries · ${illumination} · ${longitude}`,
      ),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 3: the 1 hour follow-up', () => {
  it('stores a scheduled follow-up 60 minutes after the cast', async () => {
    const services = await renderApp();
    await saveNewSpell(['1 hour']);
    expect(listFollowUpRows(services)).toEqual([
      { state: 'scheduled', dueAt: '2027-01-15T22:00:00.000Z' },
    ]);
  });

  it('shows the reminder time on Entry detail', async () => {
    await renderApp();
    await saveNewSpell(['1 hour']);
    expect(screen.getByText('Reminder set for 10:00 pm')).toBeOnTheScreen();
  });
});

describe('acceptance check 4: the notification', () => {
  it('holds only the discreet text and the follow-up id', async () => {
    const { scheduler } = await renderAppWithDueSpell();
    expect([...scheduler.displayed.values()]).toEqual([
      {
        title: 'Reminder',
        body: 'You have a note to revisit.',
        dueAt: expect.any(Date),
        data: { followUpId: expect.any(String) },
      },
    ]);
  });

  it('opens the review form pre-filled with the spell', async () => {
    await tapFirstNotification(await renderAppWithDueSpell());
    for (const text of [
      '1-hour follow-up',
      SPELL_TITLE,
      `“${SPELL_INTENT}”`,
      'Then · 15 Jan',
      'Now · 15 Jan',
      'Save review',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe('acceptance check 5: reviewing a due follow-up', () => {
  it('sets the follow-up to reviewed', async () => {
    const services = await renderAppWithDueSpell();
    await tapFirstNotification(services);
    await submitReview();
    expect(listFollowUpRows(services)).toMatchObject([{ state: 'reviewed' }]);
  });

  it('shows the review on Entry detail', async () => {
    await tapFirstNotification(await renderAppWithDueSpell());
    await submitReview('They rang.');
    expect(screen.getByText('15 Jan · They rang.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Outcome 4 of 5')).toBeOnTheScreen();
  });
});

describe('acceptance check 6: deleting a spell', () => {
  async function deleteScheduledSpell() {
    const services = await renderApp();
    await saveNewSpell(['3 days']);
    expect(services.scheduler.pending.size).toBe(1);
    await chooseEntryAction('Delete entry');
    await pressButton('Delete');
    return services;
  }

  it('cancels the pending notification', async () => {
    const { scheduler } = await deleteScheduledSpell();
    expect(scheduler.pending.size).toBe(0);
  });

  it('leaves no orphan rows', async () => {
    const services = await deleteScheduledSpell();
    const tables = [
      'entries',
      'entry_contents',
      'entry_search',
      'entry_terms',
      'follow_ups',
      'drafts',
    ];
    expect(tables.filter(table => countRows(services, table) > 0)).toEqual([]);
  });
});
