import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type { Microphone } from '../VoiceServices';

const PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO;

export const microphone: Microphone = {
  async getPermission() {
    switch (await check(PERMISSION)) {
      case RESULTS.GRANTED:
        return 'granted';
      // DENIED means requestable. Android reports a permanent refusal only from request().
      case RESULTS.DENIED:
        return 'undetermined';
      default:
        return 'denied';
    }
  },
  requestPermission: async () =>
    (await request(PERMISSION)) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
