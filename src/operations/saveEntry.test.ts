import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import {
  addEntry,
  addReview,
  createOffsetInput,
  loadEntryInput,
  openTestJournal,
  saveInput,
} from '../../test/support/journal';
import { findEntry } from '../database/entryRepository';
import { createOccurrence } from '../domain/localTime';
import { setEntryArchived } from './setEntryArchived';

let context;

beforeEach(async () => {
  context = await openTestJournal();
});

async function editEntry({ entry }, changes) {
  return saveInput(context, {
    ...(await loadEntryInput(context, entry.id)),
    ...changes,
  });
}

function changeCastTime(record, time) {
  return editEntry(record, { occurrence: createOccurrence(new Date(time)) });
}

describe('content', () => {
  it('uses the default title for a blank one', async () => {
    const { entry } = await addEntry(context, 'spell', { title: ' \n ' });
    expect(entry.title).toBe('Untitled');
  });

  it('merges tags that differ in case, spacing or Unicode form', async () => {
    const { entry } = await addEntry(context, 'spell', {
      tags: [' Café  Work ', 'cafe\u0301 work', '', 'home'],
    });
    expect(entry.tags).toEqual(['Café Work', 'home']);
  });

  it('drops blank ingredients', async () => {
    const ingredients = [
      { name: ' Honey ', qty: '' },
      { name: ' ', qty: '' },
    ];
    const { entry } = await addEntry(context, 'spell', {
      details: { ingredients },
    });
    expect(entry.details.ingredients).toEqual([{ name: 'Honey', qty: '' }]);
  });

  it('stores SQL and JSON syntax as text', async () => {
    const text = '\'); DROP TABLE entries; -- "{[\\';
    const { entry } = await addEntry(context, 'spell', {
      title: text,
      tags: [text],
    });
    expect(entry).toMatchObject({ title: text, tags: [text] });
  });

  it('recomputes the moon when the time changes', async () => {
    const { entry } = await changeCastTime(
      await addEntry(context, 'spell'),
      '2022-07-13T18:38:00Z',
    );
    expect(entry.moon).toMatchObject({ phase: 'full', sign: 'capricorn' });
  });

  it('keeps the moon snapshot when the time is unchanged', async () => {
    const record = await addEntry(context, 'spell');
    context.services.clock.advanceTime(millisecondsInDay);
    expect((await editEntry(record, { title: 'Renamed' })).entry.moon).toEqual(
      record.entry.moon,
    );
  });
});

describe('links', () => {
  it('adds a link to both entries', async () => {
    const spell = await addEntry(context, 'spell');
    const dream = await addEntry(context, 'dream', {
      linkedIds: [spell.entry.id],
    });
    expect(
      (await findEntry(context.database, spell.entry.id)).linkedIds,
    ).toEqual([dream.entry.id]);
  });

  it('removes a link from both entries', async () => {
    const spell = await addEntry(context, 'spell');
    await editEntry(
      await addEntry(context, 'dream', { linkedIds: [spell.entry.id] }),
      { linkedIds: [] },
    );
    expect(
      (await findEntry(context.database, spell.entry.id)).linkedIds,
    ).toEqual([]);
  });

  it('keeps a link that was added while the editor was open', async () => {
    const spell = await addEntry(context, 'spell');
    const openInput = await loadEntryInput(context, spell.entry.id);
    const dream = await addEntry(context, 'dream', {
      linkedIds: [spell.entry.id],
    });
    expect((await saveInput(context, openInput)).entry.linkedIds).toEqual([
      dream.entry.id,
    ]);
  });
});

describe('follow-ups', () => {
  it('moves the trigger of a scheduled follow-up with the cast time', async () => {
    await changeCastTime(
      await addEntry(context, 'spell', { followUpMinutes: [60] }),
      '2027-01-16T09:00:00Z',
    );
    expect([...context.services.scheduler.pending.values()]).toMatchObject([
      { dueAt: new Date('2027-01-16T10:00:00Z') },
    ]);
  });

  it('does not move a moon follow-up with the cast time', async () => {
    const record = await addEntry(context, 'spell', {
      followUps: [{ id: 'moon', timing: { kind: 'fullMoon' }, stored: null }],
    });
    const { followUps } = await changeCastTime(record, '2027-01-25T09:00:00Z');
    expect(followUps[0].dueAt).toMatch(/^2027-01-22T12:17/);
  });

  it('rejects a cast time that moves a follow-up into the past', async () => {
    const record = await addEntry(context, 'spell', { followUpMinutes: [60] });
    await expect(
      changeCastTime(record, '2027-01-14T09:00:00Z'),
    ).rejects.toThrow('dueInPast');
  });

  it('saves an old spell whose follow-up is in the past', async () => {
    const record = await addEntry(context, 'spell', { followUpMinutes: [60] });
    context.services.clock.advanceTime(millisecondsInDay);
    expect((await editEntry(record, { title: 'Renamed' })).entry.title).toBe(
      'Renamed',
    );
  });

  it('deletes the row of a removed follow-up', async () => {
    const record = await addEntry(context, 'spell', { followUpMinutes: [60] });
    expect((await editEntry(record, { followUps: [] })).followUps).toEqual([]);
  });

  it('keeps a follow-up that was reviewed while the editor was open', async () => {
    const { entry } = await addEntry(context, 'spell', {
      followUpMinutes: [60],
    });
    const openInput = await loadEntryInput(context, entry.id);
    context.services.clock.advanceTime(millisecondsInHour);
    await addReview(context, entry.id);
    expect(
      (await saveInput(context, { ...openInput, followUps: [] })).followUps,
    ).toMatchObject([{ state: 'reviewed' }]);
  });

  it('adds no follow-up to an archived spell', async () => {
    const record = await addEntry(context, 'spell');
    await setEntryArchived(context, record.entry.id, true);
    expect(
      (await editEntry(record, { followUps: [createOffsetInput(context, 60)] }))
        .followUps,
    ).toEqual([]);
  });
});

describe('notification permission', () => {
  it('is not requested for a spell without a follow-up', async () => {
    await addEntry(context, 'spell');
    expect(context.services.scheduler.permissionRequestCount).toBe(0);
  });

  it('is requested only at the first save with a follow-up', async () => {
    await addEntry(context, 'spell', { followUpMinutes: [60] });
    await addEntry(context, 'spell', { followUpMinutes: [60] });
    expect(context.services.scheduler.permissionRequestCount).toBe(1);
  });
});
