import type { ShareSheet } from '../ShareSheet';

export function createShareSheet(): ShareSheet {
  return {};
}
