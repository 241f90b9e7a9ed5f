import { NativeModules } from 'react-native';

const openNativeSheet = jest.fn();
// The library looks up its native module on import.
NativeModules.RNShare = { getConstants: () => ({}), open: openNativeSheet };
const { createShareSheet } = require('./shareSheet');

const CONTENT = { subject: 'Honey jar', text: 'Honey jar\nSpell' };

describe('the share sheet adapter', () => {
  it('passes the subject and text to the native module', async () => {
    openNativeSheet.mockResolvedValue({ success: true, message: 'OK' });
    await createShareSheet().shareText(CONTENT);
    expect(openNativeSheet).toHaveBeenLastCalledWith(
      expect.objectContaining({
        subject: CONTENT.subject,
        message: CONTENT.text,
      }),
    );
  });

  it('resolves when the user cancels', async () => {
    openNativeSheet.mockResolvedValue({ success: false, message: 'CANCELED' });
    await expect(
      createShareSheet().shareText(CONTENT),
    ).resolves.toBeUndefined();
  });

  it('rejects when the native module fails', async () => {
    openNativeSheet.mockRejectedValue(new Error('activityError'));
    await expect(createShareSheet().shareText(CONTENT)).rejects.toThrow(
      'activityError',
    );
  });
});
