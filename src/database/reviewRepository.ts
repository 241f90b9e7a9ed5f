import type { Review } from '../domain/review';
import type { SqlExecutor } from './Database';
import { upsertRow } from './upsertRow';

type ReviewRow = Omit<Review, 'moon'> & { moon: string };

/** Returns the reviews of the given entries, oldest first. */
export async function listReviews(
  executor: SqlExecutor,
  entryIds: string[],
): Promise<Review[]> {
  const rows = await executor.execute<ReviewRow>(
    `SELECT id, entry_id AS entryId, follow_up_id AS followUpId, outcome, manifested,
       observations, moon, created_at AS createdAt, updated_at AS updatedAt
     FROM reviews WHERE entry_id IN (SELECT value FROM json_each(?))
     ORDER BY created_at, rowid`,
    [JSON.stringify(entryIds)],
  );
  return rows.map(row => ({ ...row, moon: JSON.parse(row.moon) }));
}

export function upsertReview(
  executor: SqlExecutor,
  review: Review,
): Promise<void> {
  return upsertRow(executor, 'reviews', 'id', {
    id: review.id,
    entry_id: review.entryId,
    follow_up_id: review.followUpId,
    outcome: review.outcome,
    manifested: review.manifested,
    observations: review.observations,
    moon: JSON.stringify(review.moon),
    created_at: review.createdAt,
    updated_at: review.updatedAt,
  });
}

export async function deleteReviewRow(
  executor: SqlExecutor,
  reviewId: string,
): Promise<void> {
  await executor.execute('DELETE FROM reviews WHERE id = ?', [reviewId]);
}
