import { computeMoonSnapshot } from './moonSnapshot';

function computeSnapshotAt(time) {
  return computeMoonSnapshot(new Date(time), new Date('2027-01-01T00:00:00Z'));
}

it('places the moon of 2023-01-01 at 33.65° in Taurus', () => {
  expect(computeSnapshotAt('2023-01-01T00:00:00Z')).toMatchObject({
    eclipticLongitude: expect.closeTo(33.65, 1),
    sign: 'taurus',
  });
});

// The new moon of the total solar eclipse was at 18:21 UTC on 2024-04-08.
it('counts ageDays from the previous true new moon', () => {
  expect(computeSnapshotAt('2024-04-18T18:21:00Z').ageDays).toBeCloseTo(10, 2);
});

it('counts a whole lunation just before a new moon', () => {
  expect(computeSnapshotAt('2024-04-08T18:15:00Z').ageDays).toBeGreaterThan(29);
});

it('restarts ageDays just after a new moon', () => {
  expect(computeSnapshotAt('2024-04-08T18:25:00Z').ageDays).toBeLessThan(0.01);
});
