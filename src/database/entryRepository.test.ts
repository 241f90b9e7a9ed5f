import { addEntry, openTestJournal } from '../../test/support/journal';
import { listOnThisDayEntries } from './entryRepository';

describe('listOnThisDayEntries', () => {
  it.each([
    ['2025-01-15', '2027-01-15', 1],
    ['2027-01-15', '2027-01-15', 0],
    ['2025-01-16', '2027-01-15', 0],
    ['2024-02-29', '2025-02-28', 1],
    ['2024-02-29', '2028-02-28', 0],
    ['2024-02-29', '2028-02-29', 1],
  ])(
    'for an entry of %s viewed on %s returns %d',
    async (entryDate, today, expectedCount) => {
      const context = await openTestJournal();
      await addEntry(context, 'dream', {
        occurredAt: `${entryDate}T08:00:00Z`,
      });
      expect(
        await listOnThisDayEntries(
          context.database,
          new Date(`${today}T12:00:00Z`),
          5,
        ),
      ).toHaveLength(expectedCount);
    },
  );
});
