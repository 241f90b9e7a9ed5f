import { screen } from '@testing-library/react-native';
import { addEntry, countRows, openTestJournal } from '../support/journal';
import {
  chooseEntryAction,
  openNewEditor,
  pressButton,
  renderApp,
  typeText,
} from '../support/renderApp';
import {
  drawStrokes,
  listStoredEntries,
  restartAndOpenEntry,
} from './journalSteps';
import { startRecording } from './voiceSteps';

describe.each([
  {
    type: 'ritual',
    typeName: 'Ritual',
    fieldLabel: 'Notes',
    saveLabel: 'Save ritual',
  },
  {
    type: 'dream',
    typeName: 'Dream',
    fieldLabel: 'The dream',
    saveLabel: 'Save dream',
  },
  {
    type: 'sigil',
    typeName: 'Sigil',
    fieldLabel: 'Activation notes',
    saveLabel: 'Save sigil',
    addRequiredContent: () => drawStrokes(1),
  },
  {
    type: 'note',
    typeName: 'Quick Note',
    fieldLabel: 'Note',
    saveLabel: 'Done',
  },
  {
    type: 'voice',
    typeName: 'Voice Note',
    fieldLabel: 'Transcript 1',
    saveLabel: 'Save voice note',
    async addRequiredContent(services) {
      await startRecording(services);
      await pressButton('Stop recording');
    },
  },
])('a $type entry', editor => {
  const { type, typeName, fieldLabel, saveLabel } = editor;

  async function renderAppWithEntry(initialServices?) {
    const services = await renderApp(initialServices);
    await openNewEditor(typeName);
    await editor.addRequiredContent?.(services);
    await typeText(fieldLabel, 'First words');
    await pressButton(saveLabel);
    return services;
  }

  it('is created and survives a restart', async () => {
    await restartAndOpenEntry(
      await renderAppWithEntry(),
      `${typeName} · 15 Jan 2027`,
    );
    expect(screen.getByText('First words')).toBeOnTheScreen();
  });

  it('is edited in place', async () => {
    const services = await renderAppWithEntry();
    await pressButton('Edit entry');
    await typeText(fieldLabel, 'Second thoughts');
    await pressButton(saveLabel);
    expect(screen.getByText('Second thoughts')).toBeOnTheScreen();
    expect(countRows(services, 'entries')).toBe(1);
  });

  it('takes the moon of an earlier date', async () => {
    const { datePicker } = await renderAppWithEntry();
    datePicker.nextDate = new Date('2022-07-13T18:38:00Z');
    await pressButton('Edit entry');
    await pressButton(/Change date and time$/);
    await pressButton(saveLabel);
    expect(screen.getByText(/^13 July 2022, 6:38 pm/)).toBeOnTheScreen();
    expect(screen.getByText(/^Full Moon in Capricorn/)).toBeOnTheScreen();
  });

  it('appears on the entry that it links to', async () => {
    const context = await openTestJournal();
    await addEntry(context, 'spell', { title: 'Honey jar' });
    await renderAppWithEntry(context.services);
    await pressButton('Edit entry');
    await pressButton('Link an entry');
    await pressButton(/^Honey jar/);
    await pressButton(saveLabel);
    await pressButton(/^Honey jar/);
    expect(
      screen.getByRole('button', { name: new RegExp(`^${typeName} · 15 Jan`) }),
    ).toBeOnTheScreen();
  });

  it('is shared as text', async () => {
    const { shareSheet } = await renderAppWithEntry();
    await chooseEntryAction('Share as text');
    expect(shareSheet.sharedItems).toEqual([
      {
        subject: `${typeName} · 15 Jan 2027`,
        text: expect.stringContaining('First words'),
      },
    ]);
  });

  it('stays archived after an edit', async () => {
    const services = await renderAppWithEntry();
    await chooseEntryAction('Archive');
    await pressButton('Edit entry');
    await typeText('Title', 'Put away');
    await pressButton(saveLabel);
    expect(listStoredEntries(services, type)).toMatchObject([
      { title: 'Put away', archived: 1 },
    ]);
  });

  it('is deleted with its search text', async () => {
    const services = await renderAppWithEntry();
    await chooseEntryAction('Delete entry');
    await pressButton('Delete');
    const tables = ['entries', 'entry_contents', 'entry_search', 'drafts'];
    expect(tables.filter(table => countRows(services, table) > 0)).toEqual([]);
  });
});
