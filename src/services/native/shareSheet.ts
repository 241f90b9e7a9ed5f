import Share from 'react-native-share';
import type { ShareSheet } from '../ShareSheet';

export function createShareSheet(): ShareSheet {
  return {
    async shareText({ subject, text }) {
      // The library treats a cancel as an error by default.
      await Share.open({ subject, message: text, failOnCancel: false });
    },
  };
}
