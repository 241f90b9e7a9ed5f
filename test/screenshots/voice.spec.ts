import { expect, test } from '../support/preview';

async function recordForSeconds(preview) {
  await preview.pressButton('Start recording');
  await expect(preview.getVisibleText(/^Recording/)).toBeVisible();
  await preview.pressPanelButton('+14 seconds');
}

test('captures a voice entry', async ({ preview }) => {
  await preview.openNewEditor('Voice Note');
  await preview.captureScreenshot('voice-idle');
  await recordForSeconds(preview);
  await preview.captureScreenshot('voice-recording');
  await preview.pressButton('Pause recording');
  await preview.captureScreenshot('voice-paused');
  await preview.pressButton('Discard recording');
  await preview.captureScreenshot('voice-discard');
  await preview.pressButton('Keep');
  await preview.pressButton('Finish recording');
  await preview.captureScreenshot('voice-editor');
  await preview.pressButton('Save voice note');
  await preview.app
    .getByRole('button', { name: 'Edit transcript 1' })
    .waitFor();
  await preview.app.getByRole('slider').click();
  await preview.pressButton('Play voice note 1');
  await preview.captureScreenshot('voice-detail');
  await preview.pressButton('Edit transcript 1');
  await preview.captureScreenshot('voice-detail-editing');
  await preview.pressPanelButton('Delete audio files');
  await preview.pressButton('Done');
  await expect(preview.getVisibleText(/file is missing/)).toBeVisible();
  await preview.captureScreenshot('voice-detail-missing');
});

test('captures the recorder’s faults', async ({ preview }) => {
  await preview.panel.getByLabel('Deny microphone').check();
  await preview.openNewEditor('Voice Note');
  await expect(preview.getVisibleText('Open settings')).toBeVisible();
  await preview.captureScreenshot('voice-denied');
  await preview.panel.getByLabel('Deny microphone').uncheck();
  await preview.panel.getByLabel('No speech model').check();
  await recordForSeconds(preview);
  await preview.captureScreenshot('voice-no-transcription');
  await preview.pressPanelButton('Incoming call');
  await preview.captureScreenshot('voice-interrupted');
  await preview.panel.getByLabel('Microphone busy').check();
  await preview.pressButton('Resume recording');
  await preview.captureScreenshot('voice-microphone-failed');
  await preview.panel.getByLabel('No space for audio').check();
  await preview.pressButton('Resume recording');
  await preview.captureScreenshot('voice-storage-full');
  await preview.pressButton('Finish recording');
  await preview.captureScreenshot('voice-editor-no-transcription');
});

test('captures the ten-minute limit and the transcript limit', async ({
  preview,
}) => {
  await preview.openNewEditor('Voice Note');
  await recordForSeconds(preview);
  await preview.pressPanelButton('+1 hour');
  await preview.captureScreenshot('voice-limit');
  await preview.pressButton('Finish recording');
  await preview.pressButton('Save voice note');
  await expect(preview.getVisibleText('Edit entry')).toBeVisible();
  await preview.captureScreenshot('voice-detail-long');
  await preview.pressButton('Edit entry');
  await preview.typeText('Transcript 1', 'Crows again. '.repeat(1600));
  await preview.pressButton('Save voice note');
  await preview.captureScreenshot('voice-editor-over-limit');
});

test('captures the player’s faults', async ({ preview }) => {
  await preview.openNewEditor('Voice Note');
  await recordForSeconds(preview);
  await preview.pressButton('Pause recording');
  await preview.pressPanelButton('Delete audio files');
  await preview.pressButton('Resume recording');
  await preview.pressPanelButton('+14 seconds');
  await preview.pressButton('Stop recording');
  await preview.pressButton('Save voice note');
  await expect(preview.getVisibleText('Edit entry')).toBeVisible();
  await preview.captureScreenshot('voice-detail-partly-missing');
  await preview.panel.getByLabel('Fail playback').check();
  await preview.pressButton('Play voice note 1');
  await preview.captureScreenshot('voice-detail-playback-failed');
});

test('captures voice notes attached to a spell', async ({ preview }) => {
  await preview.openNewEditor('Spell');
  await preview.pressButton('Add a voice note');
  await recordForSeconds(preview);
  await preview.pressPanelButton('+1 minute');
  await preview.captureScreenshot('voice-sheet');
  await preview.pressButton('Stop recording');
  await preview.scrollToHeading('Voice notes');
  await preview.captureScreenshot('voice-field');
  await preview.pressButton('Save spell');
  await expect(preview.getVisibleText('Log review')).toBeVisible();
  await preview.scrollToHeading('Voice notes');
  await preview.captureScreenshot('voice-section');
  await preview.pressButton('Add a voice note');
  await recordForSeconds(preview);
  await preview.pressButton('Stop recording');
  await preview.captureScreenshot('voice-attach');
});
