import type { ReactElement } from 'react';
import { convertToReviewInput, createReviewInput } from '../../domain/review';
import { useServices } from '../../hooks/useAppRuntime';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/routes';
import { DraftGate } from '../shared/DraftGate';
import { EntryRecordGate } from '../shared/EntryRecordGate';
import { ReviewForm } from './ReviewForm';

export function ReviewScreen({
  route,
}: StackScreenProps<'Review'>): ReactElement {
  const { entryId, followUpId, reviewId, shouldResumeDraft } = route.params;
  const { random } = useServices();
  const title = t(reviewId ? 'review.editTitle' : 'review.title');
  return (
    <EntryRecordGate title={title} entryId={entryId}>
      {record => {
        const storedReview = record.reviews.find(({ id }) => id === reviewId);
        return (
          <DraftGate
            title={title}
            target={{ kind: 'review', entryId, reviewId: storedReview?.id }}
            createValues={() =>
              storedReview
                ? convertToReviewInput(storedReview)
                : createReviewInput(random.createId(), entryId)
            }
            shouldResumeDraft={shouldResumeDraft}
          >
            {source => (
              <ReviewForm
                title={title}
                source={source}
                record={record}
                storedReview={storedReview}
                followUpId={followUpId}
              />
            )}
          </DraftGate>
        );
      }}
    </EntryRecordGate>
  );
}
