import { screen } from '@testing-library/react-native';
import { openNewEditor, pressButton } from '../support/renderApp';
import { answerPrompt, leaveAndReturn, renderUnlockedApp } from './lockSteps';
import { DICTATED_TEXT, listNoteRows, startRecording } from './voiceSteps';

async function recordInSpellEditor() {
  const services = await renderUnlockedApp();
  await openNewEditor('Spell');
  await pressButton('Add a voice note');
  await startRecording(services);
  return services;
}

it('does not lock for the microphone prompt', async () => {
  const { voice } = await recordInSpellEditor();
  expect(voice.microphone.promptCount).toBe(1);
  expect(screen.queryByText('Your journal is locked.')).toBeNull();
});

it('hides the live transcript while locked', async () => {
  await leaveAndReturn(await recordInSpellEditor());
  expect(screen.queryByText(/The candle/)).toBeNull();
});

it('keeps a running recording across the lock', async () => {
  const services = await recordInSpellEditor();
  await leaveAndReturn(services, 60_000);
  await answerPrompt(services, 'succeeded');
  await pressButton('Finish recording');
  await pressButton('Save spell');
  expect(listNoteRows(services)).toEqual([
    { transcript: DICTATED_TEXT, durationSec: 3 },
  ]);
});

it('plays nothing while locked', async () => {
  const services = await recordInSpellEditor();
  await pressButton('Stop recording');
  await pressButton('Play voice note 1');
  await leaveAndReturn(services);
  expect(services.voice.player.playingPaths).toEqual([]);
});
