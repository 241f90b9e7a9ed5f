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
  await preview.panel.getByLabel('No space for audio').check();
  await preview.pressButton('Resume recording');
  await preview.captureScreenshot('voice-storage-full');
  await preview.pressButton('Finish recording');
  await preview.captureScreenshot('voice-editor-no-transcription');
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
