import { randomLcg } from 'd3-random';
import { v4 as createUuid } from 'uuid';
import type { RandomSource } from '../../src/services/RandomSource';

export function createSeededRandomSource(seed: number): RandomSource {
  const getFraction = randomLcg(seed);
  return {
    createId: () =>
      createUuid({
        random: Uint8Array.from({ length: 16 }, () => getFraction() * 256),
      }),
    getUint32: () => Math.floor(getFraction() * 2 ** 32),
  };
}
