import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import {
  advanceClock,
  pressButton,
  pressControl,
  setLifecycleState,
} from '../support/renderApp';
import { setTimeZone } from '../support/timeZone';
import {
  listVisibleTitles,
  openBrowse,
  pickDate,
  typeSearchText,
} from './browseSteps';

async function openCalendar(prepareJournal) {
  const services = await openBrowse(prepareJournal);
  await pressControl('radio', 'Calendar');
  return services;
}

/** Returns the day of the month of each cell whose label matches `name`. */
function listDayNumbers(name) {
  return screen
    .getAllByRole('button', { name })
    .map(({ props }) => Number(props.accessibilityLabel.match(/\d+/)));
}

function getSelectedDay() {
  return screen.getByRole('button', { selected: true });
}

it('marks the days that have active entries', async () => {
  await openCalendar();
  expect(listDayNumbers(/\d entr(y|ies)$/)).toEqual([7, 14]);
});

it('marks only the days that match the search', async () => {
  await openCalendar();
  await typeSearchText('rosemary');
  expect(listDayNumbers(/\d entr(y|ies)$/)).toEqual([14]);
});

it('does not offer the archived matches of other days', async () => {
  await openCalendar();
  await typeSearchText('rosemary');
  expect(screen.queryByText('See 1 match in the archive')).toBeNull();
});

it('marks the exact new and full moon', async () => {
  await openCalendar();
  expect(listDayNumbers(/Exact/)).toEqual([7, 22]);
});

it('moves the exact moons to their local days after travel', async () => {
  const services = await openCalendar();
  await setLifecycleState(services, 'background');
  setTimeZone('Pacific/Auckland');
  await setLifecycleState(services, 'active');
  expect(listDayNumbers(/Exact/)).toEqual([8, 23]);
});

it('lists the entries of the selected day', async () => {
  await openCalendar();
  await pressButton(/^Thursday,? 7 January/);
  expect(listVisibleTitles()).toEqual(['Honey jar', 'The hare']);
});

it.each([
  ['Europe/London', /^Exact at 12:17\spm/, /^Enters Leo at 8:4\d\sam/],
  ['America/Los_Angeles', /^Exact at 4:17\sam/, /^Enters Leo at 12:4\d\sam/],
  ['Asia/Tokyo', /^Exact at 9:17\spm/, /^Enters Leo at 5:4\d\spm/],
])(
  'describes the moon of a future day in %s',
  async (timeZone, exactText, ingressText) => {
    setTimeZone(timeZone);
    await openCalendar();
    await pressButton(/^Friday,? 22 January/);
    for (const text of [
      'Full Moon in Leo',
      exactText,
      ingressText,
      'Full: power, courage, protection',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  },
);

it('hides the new-entry button, which would cover days', async () => {
  await openCalendar();
  expect(screen.queryByRole('button', { name: 'New entry' })).toBeNull();
});

it('names the sabbat of the selected day', async () => {
  await openCalendar();
  await pressButton('Next month');
  expect(screen.getByText('Imbolc')).toBeOnTheScreen();
});

it('goes to a date in any month', async () => {
  const services = await openCalendar();
  await pickDate(services, /Go to a date$/, '2021-10-20T09:00');
  expect(getSelectedDay()).toHaveAccessibleName(/20 October, Exact Full Moon/);
});

it('returns to today', async () => {
  await openCalendar();
  await pressButton('Previous month');
  await pressButton('Back to today');
  expect(getSelectedDay()).toHaveAccessibleName(/15 January, today/);
});

it('follows today past midnight', async () => {
  const services = await openCalendar();
  await advanceClock(services, millisecondsInDay);
  expect(getSelectedDay()).toHaveAccessibleName(/16 January, today/);
});

it('opens on today each time the moon on Home is pressed', async () => {
  await openBrowse();
  for (let count = 0; count < 2; count++) {
    await pressControl('tab', 'Home');
    await pressButton(/^First Quarter\./);
    expect(getSelectedDay()).toHaveAccessibleName(/15 January, today/);
    await pressButton('Next month');
  }
});

it.each([
  ['en-GB', 'GB', 'MTWTFSS'],
  ['en-US', 'US', 'SMTWTFS'],
])('orders the weekdays for %s', async (languageTag, countryCode, expected) => {
  await openCalendar(async ({ services }) => {
    Object.assign(services.locale, { languageTag, countryCode });
  });
  const initials = screen.getAllByText(/^[MTWFS]$/, {
    includeHiddenElements: true,
  });
  expect(initials.map(({ props }) => props.children).join('')).toBe(expected);
});
