import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { addReview, failStatements } from '../support/journal';
import {
  actAndSettle,
  chooseEntryAction,
  pressButton,
  pressControl,
} from '../support/renderApp';
import {
  addFiveEntries,
  addSpell,
  listVisibleTitles,
  openBrowse,
  pickDate,
  typeSearchText,
} from './browseSteps';

const ACTIVE_TITLES = ['Door ward', 'Honey jar', 'The hare', 'Yule fire'];

async function chooseFilters(...names) {
  await pressButton('Filters');
  for (const name of names) {
    await pressControl('checkbox', name);
  }
  await pressButton('Done');
}

describe('acceptance check 10', () => {
  it('shows only the active entries that match an ingredient word', async () => {
    await openBrowse();
    await typeSearchText('rosemary');
    expect(listVisibleTitles()).toEqual(['Door ward']);
  });

  it('shows the archived match after switching to Archived', async () => {
    await openBrowse();
    await typeSearchText('rosemary');
    await pressControl('radio', 'Archived');
    expect(listVisibleTitles()).toEqual(['Old ward']);
  });
});

describe('search', () => {
  it.each(['Grid', 'List'])(
    'shows the matched text in the %s view',
    async view => {
      await openBrowse();
      await pressControl('radio', view);
      await typeSearchText('ROSEM');
      expect(screen.getByText('Dried rosemary')).toBeOnTheScreen();
    },
  );

  it('leads to the archived matches', async () => {
    await openBrowse();
    await typeSearchText('old');
    await pressButton('See 1 match in the archive');
    expect(listVisibleTitles()).toEqual(['Old ward']);
  });

  it('says when no entry matches', async () => {
    await openBrowse();
    await typeSearchText('mandrake');
    expect(screen.getByText('No entries match.')).toBeOnTheScreen();
  });

  it('states the length limit of a longer query', async () => {
    await openBrowse();
    await typeSearchText('honey '.repeat(50));
    expect(
      screen.getByText('Only the first 200 characters are searched.'),
    ).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it.each([
    [
      ['Dream', 'Ritual'],
      ['The hare', 'Yule fire'],
    ],
    [['Spell', 'New Moon'], ['Honey jar']],
    [['Aries'], ['Door ward']],
    [['Home'], ['Door ward', 'Yule fire']],
  ])('%j shows %j', async (names, expected) => {
    await openBrowse();
    await chooseFilters(...names);
    expect(listVisibleTitles()).toEqual(expected);
  });

  it('counts the results', async () => {
    await openBrowse();
    await chooseFilters('Spell');
    expect(screen.getByText('2 of 4 entries')).toBeOnTheScreen();
  });

  it('accepts a date range in reverse order', async () => {
    const services = await openBrowse();
    await pressButton('Filters');
    await pickDate(services, 'From any date', '2027-01-07T23:00');
    await pickDate(services, 'Until any date', '2027-01-01T23:00');
    await pressButton('Done');
    expect(listVisibleTitles()).toEqual(['Honey jar', 'The hare']);
  });

  it('removes one filter with its chip', async () => {
    await openBrowse();
    await chooseFilters('Spell', 'New Moon');
    await pressButton('Remove Spell');
    expect(listVisibleTitles()).toEqual(['Honey jar', 'The hare']);
  });

  it('removes every filter with Clear', async () => {
    await openBrowse();
    await chooseFilters('Spell', 'New Moon');
    await pressButton('Clear filters');
    expect(listVisibleTitles()).toEqual(ACTIVE_TITLES);
  });
});

describe('a date filter with the inline picker of iOS', () => {
  function changeInlineDate(localTime) {
    return actAndSettle(() =>
      fireEvent(screen.getByLabelText('Date'), 'change', new Date(localTime)),
    );
  }

  beforeEach(async () => {
    await openBrowse(({ services }) => {
      services.datePicker = {
        presentation: 'inline',
        InlinePicker: props => <View aria-label="Date" {...props} />,
      };
    });
    await pressButton('Filters');
    await pressButton('Until any date');
  });

  it('starts at today', () => {
    expect(screen.getByLabelText('Until 15 Jan 2027')).toBeOnTheScreen();
  });

  it('keeps the other bound when a date crosses it and returns', async () => {
    await pressButton('From any date');
    await changeInlineDate('2027-01-20T12:00');
    await changeInlineDate('2027-01-10T12:00');
    expect(screen.getByLabelText('From 10 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Until 15 Jan 2027')).toBeOnTheScreen();
  });

  it('collapses on a second press of its chip', async () => {
    await actAndSettle(() =>
      fireEvent.press(screen.getByLabelText('Until 15 Jan 2027')),
    );
    expect(screen.queryByLabelText('Date')).toBeNull();
  });
});

describe('opening from Insights', () => {
  /** Leaves Browse on the calendar with a search, which the preset must replace. */
  async function openInsights() {
    await openBrowse(async context => {
      await addFiveEntries(context);
      const { entry } = await addSpell(context, 'Moon water', 'ROSEMARY', {
        occurredAt: '2026-12-24T10:00:00Z',
      });
      for (const outcome of [3, 4, 5]) {
        await addReview(context, entry.id, { outcome });
      }
    });
    await pressControl('radio', 'Calendar');
    await typeSearchText('hare');
    await pressControl('tab', 'Insights');
  }

  it('shows the spells of a phase', async () => {
    await openInsights();
    await pressButton(/^Full Moon/);
    expect(listVisibleTitles()).toEqual(['Moon water']);
  });

  it('shows the spells with exactly that ingredient', async () => {
    await openInsights();
    await pressButton(/^Rosemary/i);
    expect(listVisibleTitles()).toEqual(['Moon water']);
  });

  it('leads to the archived spells that Insights counted', async () => {
    await openInsights();
    await pressButton(/^Rosemary/i);
    await pressButton('See 1 match in the archive');
    expect(listVisibleTitles()).toEqual(['Old ward']);
  });
});

it('groups the list by month', async () => {
  await openBrowse();
  await pressControl('radio', 'List');
  const headings = screen.getAllByRole('heading', { name: /\d{4}$/ });
  expect(headings.map(({ props }) => props.children)).toEqual([
    'January 2027',
    'December 2026',
  ]);
});

it('invites a first entry in an empty journal', async () => {
  await openBrowse(async () => {});
  expect(screen.getByText(/^Nothing is written here yet/)).toBeOnTheScreen();
});

it('drops an entry that is archived from its own page', async () => {
  await openBrowse();
  await pressButton(/^Honey jar, Spell/);
  await chooseEntryAction('Archive');
  await pressButton('Back');
  expect(listVisibleTitles()).toEqual(['Door ward', 'The hare', 'Yule fire']);
});

it('retries after a failed read', async () => {
  const services = await openBrowse();
  const stopFailing = failStatements(services, /MATCH/);
  await typeSearchText('honey');
  stopFailing();
  await pressButton('Try again');
  expect(listVisibleTitles()).toEqual(['Honey jar']);
});
