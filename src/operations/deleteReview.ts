import { deleteReviewRow } from '../database/reviewRepository';
import { updateSearchText } from '../database/searchIndex';
import type { Review } from '../domain/review';
import { commitJournalWrite, type OperationContext } from './OperationContext';

/** The review's follow-up stays `reviewed`, so its reminder does not return. */
export function deleteReview(
  context: OperationContext,
  { id, entryId }: Pick<Review, 'id' | 'entryId'>,
): Promise<void> {
  return commitJournalWrite(context, async transaction => {
    await deleteReviewRow(transaction, id);
    await updateSearchText(transaction, [entryId]);
  });
}
