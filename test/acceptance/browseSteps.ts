import { screen } from '@testing-library/react-native';
import { setEntryArchived } from '../../src/operations/setEntryArchived';
import { addEntry, openTestJournal } from '../support/journal';
import {
  actAndSettle,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

// The label of a tile or a row is the title, the type and then further details.
const ENTRY_LABEL = /^(.+?), (Spell|Ritual|Dream|Quick Note)\b/;

export function addSpell(context, title, ingredientName, fields) {
  return addEntry(context, 'spell', {
    title,
    details: { ingredients: [{ name: ingredientName, qty: '1' }] },
    ...fields,
  });
}

/** Adds four active entries and the archived spell "Old ward". */
export async function addFiveEntries(context) {
  await addSpell(context, 'Door ward', 'Dried rosemary', {
    occurredAt: '2027-01-14T20:00:00Z',
    tags: ['Home'],
  });
  await addSpell(context, 'Honey jar', 'Honey', {
    occurredAt: '2027-01-07T20:00:00Z',
  });
  await addEntry(context, 'dream', {
    title: 'The hare',
    occurredAt: '2027-01-07T07:00:00Z',
  });
  await addEntry(context, 'ritual', {
    title: 'Yule fire',
    occurredAt: '2026-12-21T18:00:00Z',
    tags: ['home'],
  });
  const { entry } = await addSpell(context, 'Old ward', 'Rosemary', {
    occurredAt: '2027-01-02T20:00:00Z',
  });
  await setEntryArchived(context, entry.id, true);
}

export async function openBrowse(prepareJournal = addFiveEntries) {
  const context = await openTestJournal();
  await prepareJournal(context);
  await renderApp(context.services);
  await pressControl('tab', 'Browse');
  return context.services;
}

export function typeSearchText(text) {
  return typeText('Search your grimoire', text);
}

export function listVisibleTitles() {
  return screen
    .queryAllByRole('button', { name: ENTRY_LABEL })
    .map(({ props }) => props.accessibilityLabel.match(ENTRY_LABEL)[1]);
}

/** Presses the button with `name` and confirms `localTime` in the date picker that it opens. */
export async function pickDate({ datePicker }, name, localTime) {
  datePicker.nextDate = new Date(localTime);
  await pressButton(name);
  await actAndSettle();
}
