import 'react-native-get-random-values';
import { v4 as createUuid } from 'uuid';
import type { RandomSource } from '../RandomSource';

// Installed by react-native-get-random-values.
declare const crypto: { getRandomValues(array: Uint32Array): Uint32Array };

export const randomSource: RandomSource = {
  createId: () => createUuid(),
  getUint32: () => crypto.getRandomValues(new Uint32Array(1))[0],
};
