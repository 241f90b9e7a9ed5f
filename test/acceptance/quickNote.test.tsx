import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  addEntry,
  countRows,
  failStatements,
  openTestJournal,
  START_TIME,
} from '../support/journal';
import {
  actAndSettle,
  advanceClock,
  openNewEditor,
  pressButton,
  renderApp,
  restartApp,
  setLifecycleState,
  typeText,
} from '../support/renderApp';
import { listStoredEntries } from './journalSteps';
import { listAudioFiles, listNoteRows, startRecording } from './voiceSteps';

const OVERLONG_TEXT = 'a'.repeat(20_001);

async function renderAppWithNewNote(initialServices?) {
  const services = await renderApp(initialServices);
  await openNewEditor('Quick Note');
  return services;
}

function listNoteTexts(services) {
  return listStoredEntries(services, 'note').map(note => note.body);
}

/** Runs `action` and its promises, but not the autosave timer. */
async function actBeforeAutosave(action) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(0));
}

function typeBeforeAutosave(text) {
  return actBeforeAutosave(() =>
    fireEvent.changeText(screen.getByLabelText('Note'), text),
  );
}

describe('a quick note', () => {
  it('saves one entry while the user types', async () => {
    const services = await renderAppWithNewNote();
    await typeText('Note', 'Three');
    await typeText('Note', 'Three crows');
    expect(listNoteTexts(services)).toEqual(['Three crows']);
  });

  it('saves at once on background', async () => {
    const services = await renderAppWithNewNote();
    await typeBeforeAutosave('Three crows');
    await actBeforeAutosave(() => services.lifecycle.setState('background'));
    expect(listNoteTexts(services)).toEqual(['Three crows']);
  });

  it('saves on close, without a prompt', async () => {
    const services = await renderAppWithNewNote();
    await typeBeforeAutosave('Three crows');
    await actBeforeAutosave(() =>
      fireEvent.press(screen.getByRole('button', { name: 'Close' })),
    );
    expect(listNoteTexts(services)).toEqual(['Three crows']);
    expect(screen.getByRole('button', { name: 'New entry' })).toBeOnTheScreen();
  });

  it('goes back one screen on a double tap of Done', async () => {
    await renderAppWithNewNote();
    await typeText('Note', 'Three crows');
    await pressButton('Done');
    await pressButton('Edit entry');
    const doneButton = screen.getByRole('button', { name: 'Done' });
    await actAndSettle(() => {
      fireEvent.press(doneButton);
      fireEvent.press(doneButton);
    });
    expect(
      screen.getByRole('button', { name: 'Edit entry' }),
    ).toBeOnTheScreen();
  });

  it('is not rewritten when it is opened and closed', async () => {
    const services = await renderAppWithNewNote();
    await typeText('Note', 'Three crows');
    await pressButton('Done');
    await advanceClock(services, 60_000);
    await pressButton('Edit entry');
    await pressButton('Close');
    expect(listStoredEntries(services, 'note')).toMatchObject([
      { updatedAt: START_TIME },
    ]);
  });

  it('removes a link that an earlier autosave stored', async () => {
    const context = await openTestJournal();
    await addEntry(context, 'spell', { title: 'Honey jar' });
    const services = await renderAppWithNewNote(context.services);
    await typeText('Note', 'Three crows');
    await pressButton('Link an entry');
    await pressButton(/^Honey jar/);
    expect(countRows(services, 'entry_links')).toBe(2);
    await pressButton('Remove Honey jar');
    expect(countRows(services, 'entry_links')).toBe(0);
  });
});

describe('an empty quick note', () => {
  it('leaves no entry when nothing was typed', async () => {
    const services = await renderAppWithNewNote();
    await pressButton('Done');
    expect(listNoteTexts(services)).toEqual([]);
  });

  it('leaves no entry when a new note is erased', async () => {
    const services = await renderAppWithNewNote();
    await typeText('Note', 'Three crows');
    await typeText('Note', ' \n');
    expect(listNoteTexts(services)).toEqual([]);
  });

  it('is saved again when the user types after erasing it', async () => {
    const services = await renderAppWithNewNote();
    for (const text of ['Three crows', '', 'One magpie']) {
      await typeText('Note', text);
    }
    expect(listNoteTexts(services)).toEqual(['One magpie']);
  });

  it('is kept when an existing note is erased', async () => {
    const services = await renderAppWithNewNote();
    await typeText('Note', 'Three crows');
    await pressButton('Done');
    await pressButton('Edit entry');
    await typeText('Note', '');
    expect(listNoteTexts(services)).toEqual(['']);
  });
});

describe('a quick note over its limit', () => {
  it('stays open on Done and shows the limit', async () => {
    await renderAppWithNewNote();
    await typeText('Note', OVERLONG_TEXT);
    await pressButton('Done');
    expect(
      screen.getByText('Keep this to 20,000 characters or fewer.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['never saved', ''],
    ['saved earlier', 'Three crows'],
  ])(
    'keeps its whole text through a process kill when %s',
    async (_description, earlierText) => {
      const services = await renderAppWithNewNote();
      await typeText('Note', earlierText);
      await typeText('Note', OVERLONG_TEXT);
      await restartApp(services);
      await pressButton(/Quick Note draft$/);
      expect(screen.getByLabelText('Note')).toHaveDisplayValue(OVERLONG_TEXT);
    },
  );

  it('replaces its draft with the entry once it is shortened', async () => {
    const services = await renderAppWithNewNote();
    await typeText('Note', OVERLONG_TEXT);
    await pressButton('Close');
    await pressButton(/Quick Note draft$/);
    await typeText('Note', 'Shorter');
    expect(listNoteTexts(services)).toEqual(['Shorter']);
    expect(countRows(services, 'drafts')).toBe(0);
  });
});

describe('a quick note whose write fails', () => {
  async function renderAppWithFailedWrite() {
    const services = await renderAppWithNewNote();
    const restoreWrites = failStatements(services, /^COMMIT/);
    await typeText('Note', 'Three crows');
    return { services, restoreWrites };
  }

  it('asks before closing, and keeps the text on Cancel', async () => {
    await renderAppWithFailedWrite();
    await pressButton('Close');
    await pressButton('Cancel');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Three crows');
  });

  it('closes when the user chooses Leave', async () => {
    await renderAppWithFailedWrite();
    await pressButton('Close');
    await pressButton('Leave');
    expect(screen.getByRole('button', { name: 'New entry' })).toBeOnTheScreen();
  });

  it('is saved by Try again', async () => {
    const { services, restoreWrites } = await renderAppWithFailedWrite();
    restoreWrites();
    await pressButton('Try again');
    expect(listNoteTexts(services)).toEqual(['Three crows']);
  });

  it('is saved on the return to the foreground', async () => {
    const { services, restoreWrites } = await renderAppWithFailedWrite();
    await setLifecycleState(services, 'background');
    restoreWrites();
    await setLifecycleState(services, 'active');
    expect(listNoteTexts(services)).toEqual(['Three crows']);
  });
});

describe('a recording in a quick note', () => {
  async function renderAppWhileRecordingNote() {
    const services = await renderAppWithNewNote();
    await pressButton('Add a voice note');
    await startRecording(services);
    return services;
  }

  it('is stored when the app enters the background', async () => {
    const services = await renderAppWhileRecordingNote();
    await actBeforeAutosave(() => services.lifecycle.setState('background'));
    expect(listNoteRows(services)).toMatchObject([{ durationSec: 3 }]);
  });

  it('keeps the segments from before and after a pause', async () => {
    const services = await renderAppWhileRecordingNote();
    await pressButton('Pause recording');
    await pressButton('Resume recording');
    await advanceClock(services, 2_000);
    await pressButton('Stop recording');
    expect(listNoteRows(services)).toMatchObject([{ durationSec: 5 }]);
    expect(await listAudioFiles(services)).toHaveLength(2);
  });

  it('leaves no file when it is removed', async () => {
    const services = await renderAppWhileRecordingNote();
    await pressButton('Stop recording');
    await typeText('Note', 'Three crows');
    await pressButton('Remove voice note 1');
    await pressButton('Remove');
    expect(await listAudioFiles(services)).toEqual([]);
  });
});
