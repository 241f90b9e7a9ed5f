import type { SharedText, ShareSheet } from '../../src/services/ShareSheet';
import type { FakeDevice } from './createFakeServices';

export interface FakeShareSheet extends ShareSheet {
  sharedItems: SharedText[];
  shouldFail: boolean;
}

export function createFakeShareSheet({
  lifecycle,
}: FakeDevice): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    sharedItems: [],
    shouldFail: false,
    async shareText(content) {
      if (shareSheet.shouldFail) {
        throw new Error('shareText: injected failure');
      }
      // Android reports its share sheet as `background`.
      lifecycle.setState('background');
      shareSheet.sharedItems.push(content);
      lifecycle.setState('active');
    },
  };
  return shareSheet;
}
