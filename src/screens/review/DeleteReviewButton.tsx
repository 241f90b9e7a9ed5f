import { useState, type ReactElement } from 'react';
import { ConfirmDialog, IconButton } from '../../components';
import type { Review } from '../../domain/review';
import { useRunOperation } from '../../hooks/useRunOperation';
import { t } from '../../i18n';
import { deleteReview } from '../../operations/deleteReview';

export function DeleteReviewButton({
  review,
  onDeleted,
}: {
  review: Review;
  onDeleted(): void;
}): ReactElement {
  const runOperation = useRunOperation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    if (
      await runOperation(
        context => deleteReview(context, review),
        t('review.deletedMessage'),
      )
    ) {
      onDeleted();
    }
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('review.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('review.deleteDialog.title')}
        message={t('review.deleteDialog.message')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
