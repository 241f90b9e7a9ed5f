import { screen } from '@testing-library/react-native';
import { failStatements } from '../support/journal';
import {
  chooseEntryAction,
  pressButton,
  pressControl,
} from '../support/renderApp';
import {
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
