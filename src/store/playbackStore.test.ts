import { openTestJournal } from '../../test/support/journal';
import { createPlaybackStore } from './playbackStore';

const NOTE = {
  id: 'note',
  segments: [
    { fileName: 'a.wav', durationSec: 4 },
    { fileName: 'b.m4a', durationSec: 6 },
  ],
};
const OTHER_NOTE = {
  id: 'other',
  segments: [{ fileName: 'c.wav', durationSec: 5 }],
};

async function startPlayback() {
  const context = await openTestJournal();
  const { clock, files, keepAwake, voice } = context.services;
  for (const { fileName, durationSec } of [
    ...NOTE.segments,
    ...OTHER_NOTE.segments,
  ]) {
    files.contents.set(`audio/${fileName}`, String(durationSec));
  }
  const { getState } = createPlaybackStore(context);
  getState().playNote(NOTE);
  return {
    getState,
    keepAwake,
    player: voice.player,
    async advanceSeconds(durationSec) {
      for (let index = 0; index < durationSec; index++) {
        clock.advanceTime(1000);
        await new Promise(setImmediate);
      }
    },
  };
}

it('counts the position across segments', async () => {
  const { getState, advanceSeconds } = await startPlayback();
  await advanceSeconds(7);
  expect(getState().positionSec).toBe(7);
});

it('returns to the start after the last segment', async () => {
  const { getState, advanceSeconds } = await startPlayback();
  await advanceSeconds(10);
  expect(getState()).toMatchObject({ status: 'paused', positionSec: 0 });
});

it('resumes from the paused position', async () => {
  const { getState, advanceSeconds } = await startPlayback();
  await advanceSeconds(5);
  getState().pausePlayback();
  await advanceSeconds(3);
  getState().playNote(NOTE);
  await advanceSeconds(1);
  expect(getState().positionSec).toBe(6);
});

it('seeks into a later segment', async () => {
  const { getState, player } = await startPlayback();
  getState().seekNote(NOTE, 8);
  expect(player.playingPaths).toEqual(['audio/b.m4a']);
});

it('plays one note at a time', async () => {
  const { getState, player } = await startPlayback();
  getState().playNote(OTHER_NOTE);
  expect(player.playingPaths).toEqual(['audio/c.wav']);
});

it('pauses in place after an interruption', async () => {
  const { getState, player, advanceSeconds } = await startPlayback();
  await advanceSeconds(2);
  player.playbacks.forEach(playback => playback.interrupt());
  await advanceSeconds(3);
  expect(getState()).toMatchObject({ status: 'paused', positionSec: 2 });
});

it('reports a segment that cannot be played', async () => {
  const { getState, player, advanceSeconds } = await startPlayback();
  player.shouldFail = true;
  await advanceSeconds(4);
  expect(getState().status).toBe('failed');
});

it('keeps the screen on until the end, also across a seek', async () => {
  const { getState, keepAwake, advanceSeconds } = await startPlayback();
  getState().seekNote(NOTE, 8);
  await advanceSeconds(1);
  expect(keepAwake.activeReasons.size).toBe(1);
  await advanceSeconds(1);
  expect(keepAwake.activeReasons.size).toBe(0);
});
