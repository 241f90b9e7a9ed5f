import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { addEntry, failStatements, openTestJournal } from '../support/journal';
import {
  advanceClock,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import {
  addReviewedSpell,
  CAST_TIMES,
  OLD_CAST_TIME,
} from '../support/reviewedSpells';
import { setTimeZone } from '../support/timeZone';
import { submitReview } from './spellSteps';

const THRESHOLD_MESSAGE = 'Log at least 3 reviews to see patterns';

let context;

beforeEach(async () => {
  context = await openTestJournal();
});

async function openInsights() {
  await renderApp(context.services);
  await pressControl('tab', 'Insights');
}

async function addThreeSpells() {
  await addReviewedSpell(context, CAST_TIMES.full, [3], {
    title: 'Moon water',
    mood: 5,
  });
  await addReviewedSpell(context, CAST_TIMES.lastQuarter, [1], {
    title: 'Cord cutting',
    ingredientNames: ['Salt'],
  });
  await addReviewedSpell(context, CAST_TIMES.new, [5], {
    title: 'Seed wish',
    mood: 2,
  });
}

describe('acceptance check 11: three reviewed spells in different phases', () => {
  beforeEach(async () => {
    await addThreeSpells();
    await openInsights();
  });

  it('ranks the phases by mean outcome', () => {
    const rows = screen.getAllByRole('button', { name: /of 5, from/ });
    expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
      'New Moon: 5.0 of 5, from 1 review',
      'Full Moon: 3.0 of 5, from 1 review',
      'Last Quarter: 1.0 of 5, from 1 review',
    ]);
  });

  it('leads each chart with a sentence', () => {
    for (const sentence of [
      'Your spells fare best under a new moon.',
      'Earlier and later spells fare alike, averaging 3.0.',
      'You feel brightest under a full moon.',
      'You reach for Salt most often.',
    ]) {
      expect(screen.getByText(sentence)).toBeOnTheScreen();
    }
  });

  it('gives the mood chart a text equivalent', () => {
    expect(
      screen.getByLabelText(
        'Full Moon: 5.0 of 5, from 1 spell. New Moon: 2.0 of 5, from 1 spell',
      ),
    ).toBeOnTheScreen();
  });

  it('steps the timeline to an earlier point', async () => {
    await pressButton('Earlier day');
    expect(screen.getByText('30 December 2026')).toBeOnTheScreen();
    expect(screen.getByText('1.0 of 5, from 1 review')).toBeOnTheScreen();
  });
});

describe('opening Browse', () => {
  it.each([
    [/^Full Moon:/, 'Moon water'],
    [/^Salt:/, 'Cord cutting'],
  ])('from the row %s shows only "%s"', async (rowName, expectedTitle) => {
    await addThreeSpells();
    await openInsights();
    await pressButton(rowName);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByText('Seed wish')).toBeNull();
  });
});

describe('the three-review threshold', () => {
  it('shows the message and the progress with two reviews', async () => {
    await addReviewedSpell(context, CAST_TIMES.full, [4, 5]);
    await openInsights();
    expect(screen.getByText(THRESHOLD_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('2 of 3 logged')).toBeOnTheScreen();
  });

  it('shows the charts on return from the third review', async () => {
    await addReviewedSpell(context, CAST_TIMES.full, [4, 5]);
    await openInsights();
    await pressButton('Record a spell');
    await typeText('Title', 'Honey jar');
    await pressButton('Save spell');
    await pressButton('Log review');
    await submitReview();
    await pressButton('Back');
    expect(screen.getByText('From 3 reviews')).toBeOnTheScreen();
  });

  it('is met by "Too early" reviews, which rank no phase', async () => {
    await addReviewedSpell(context, CAST_TIMES.full, [null, null, null]);
    await openInsights();
    expect(screen.getByText(/^It’s too early to tell/)).toBeOnTheScreen();
  });

  it('does not apply to On This Day', async () => {
    await addEntry(context, 'dream', {
      title: 'The white hare',
      occurredAt: '2026-01-15T08:00:00Z',
    });
    await openInsights();
    expect(screen.getByText('The white hare')).toBeOnTheScreen();
  });
});

describe('the 90-day limit', () => {
  it('does not apply while billing is unavailable', async () => {
    await addReviewedSpell(context, OLD_CAST_TIME, [3, 4, 5]);
    await openInsights();
    expect(screen.getByText('From 3 reviews')).toBeOnTheScreen();
  });

  describe('without premium', () => {
    beforeEach(() => {
      context.services.billing.status = 'notOwned';
    });

    it('says that older reviews exist in place of the threshold message', async () => {
      await addReviewedSpell(context, OLD_CAST_TIME, [3, 4, 5]);
      await openInsights();
      expect(screen.getByText(/Your 3 older reviews/)).toBeOnTheScreen();
      expect(screen.queryByText(THRESHOLD_MESSAGE)).toBeNull();
    });

    it('offers no upgrade when nothing is older', async () => {
      await addThreeSpells();
      await openInsights();
      expect(screen.getByText('From 3 reviews')).toBeOnTheScreen();
      expect(screen.queryByText('Unlock full history')).toBeNull();
    });

    it('excludes a spell when it turns 91 days old', async () => {
      await addThreeSpells();
      await addReviewedSpell(context, '2026-10-17T12:00:00Z', [4]);
      await openInsights();
      expect(screen.getByText('From 4 reviews')).toBeOnTheScreen();
      await advanceClock(context.services, millisecondsInDay);
      expect(screen.getByText('From 3 reviews')).toBeOnTheScreen();
    });

    it.each([/^Full Moon:/, /^Salt:/])(
      'opens Browse from the row %s without older spells',
      async rowName => {
        await addThreeSpells();
        await addReviewedSpell(context, OLD_CAST_TIME, [4], {
          ingredientNames: ['Salt'],
        });
        await openInsights();
        await pressButton(rowName);
        expect(screen.getByText('1 of 4 entries')).toBeOnTheScreen();
      },
    );

    it('returns to the full history after a purchase', async () => {
      await addReviewedSpell(context, OLD_CAST_TIME, [3, 4, 5]);
      await openInsights();
      await pressButton('Unlock full history');
      await pressButton('Unlock Premium');
      expect(screen.getByText('From 3 reviews')).toBeOnTheScreen();
    });
  });
});

it.each(['Pacific/Kiritimati', 'America/Los_Angeles'])(
  'labels a spell cast on 1 January in Auckland with that day in %s',
  async timeZone => {
    setTimeZone('Pacific/Auckland');
    await addReviewedSpell(context, '2027-01-01T08:00:00+13:00', [3, 4, 5]);
    setTimeZone(timeZone);
    await openInsights();
    expect(
      screen.getByLabelText('1 January 2027: 4.0 of 5, from 3 reviews'),
    ).toBeOnTheScreen();
  },
);

it('loads again after a failed read', async () => {
  await addThreeSpells();
  const stopFailing = failStatements(context.services, /phase_totals/);
  await openInsights();
  stopFailing();
  await pressButton('Try again');
  expect(screen.getByText('From 3 reviews')).toBeOnTheScreen();
});
