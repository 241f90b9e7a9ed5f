import { useState, type ReactElement } from 'react';
import { ChoiceChips, RatingInput, Section, TextField } from '../../components';
import type { EntryRecord } from '../../database/entryRecord';
import { selectDueFollowUp } from '../../domain/followUp/followUp';
import {
  listReviewIssues,
  MANIFESTED_STATUSES,
  OUTCOME_RATINGS,
  type Review,
  type ReviewInput,
} from '../../domain/review';
import { useDraftForm, type FormSource } from '../../hooks/form/useDraftForm';
import { useOperationContext } from '../../hooks/useAppRuntime';
import { t } from '../../i18n';
import { formatFollowUpName } from '../../i18n/formatText';
import { saveReview } from '../../operations/saveReview';
import { DeferFollowUpButton } from '../followUp/DeferFollowUpButton';
import { FollowUpPicker } from '../followUp/FollowUpPicker';
import { FormScreen } from '../shared/FormScreen';
import {
  showSavedEntry,
  useStackNavigation,
} from '../shared/useStackNavigation';
import { DeleteReviewButton } from './DeleteReviewButton';
import { EarlierReviews } from './EarlierReviews';
import { SpellSummary } from './SpellSummary';

interface ReviewFormProps {
  title: string;
  source: FormSource<ReviewInput>;
  record: EntryRecord;
  /** The review being edited. */
  storedReview: Review | undefined;
  followUpId: string | undefined;
}

export function ReviewForm({
  title,
  source,
  record,
  storedReview,
  followUpId,
}: ReviewFormProps): ReactElement {
  const context = useOperationContext();
  const navigation = useStackNavigation();
  // The form stays open after deferring when the user chooses to continue writing.
  const [isDeferred, setIsDeferred] = useState(false);
  const { entry: spell } = record;
  const dueFollowUp = storedReview
    ? undefined
    : selectDueFollowUp(record.followUps, followUpId);
  const earlierReviews = storedReview
    ? record.reviews.slice(0, record.reviews.indexOf(storedReview))
    : record.reviews;

  const form = useDraftForm(source, {
    listIssues: values =>
      listReviewIssues(
        values,
        new Date(spell.occurredAt),
        context.services.clock.getNow(),
      ),
    save: values => saveReview(context, values, followUpId),
    onSaved: () => showSavedEntry(navigation, spell.id),
  });
  const manifested = form.bindField('manifested');
  const outcome = form.bindField('outcome');
  const isTooEarly = manifested.value === 'too_early';

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={
        dueFollowUp ? formatFollowUpName(dueFollowUp) : t('review.subtitle')
      }
      saveLabel={t('review.save')}
      action={
        storedReview && (
          <DeleteReviewButton
            review={storedReview}
            onDeleted={form.finishForm}
          />
        )
      }
    >
      <SpellSummary spell={spell} storedReview={storedReview} />
      <Section title={t('review.manifestedLabel')} error={manifested.error}>
        <ChoiceChips
          label={t('review.manifestedLabel')}
          options={MANIFESTED_STATUSES}
          getOptionLabel={status => t(`review.manifested.${status}`)}
          value={manifested.value}
          onChange={manifested.onChange}
        />
      </Section>
      {!isTooEarly && (
        <Section
          title={t('review.outcome')}
          note={
            outcome.value === null
              ? undefined
              : t(`review.outcomeRating.${outcome.value}`)
          }
          error={outcome.error}
        >
          <RatingInput
            label={t('review.outcome')}
            ratings={OUTCOME_RATINGS}
            value={outcome.value}
            onChange={outcome.onChange}
          />
        </Section>
      )}
      {isTooEarly && !spell.archived && (
        <FollowUpPicker
          label={t('review.remindAgain')}
          castAt={spell.occurredAt}
          countsFrom="now"
          isSingleChoice
          {...form.bindField('followUps')}
        />
      )}
      <TextField
        label={t('review.observations')}
        placeholder={t('review.observationsPlaceholder')}
        minLineCount={3}
        {...form.bindField('observations')}
      />
      {dueFollowUp && !isDeferred && (
        <DeferFollowUpButton
          variant="text"
          followUpId={dueFollowUp.id}
          castAt={spell.occurredAt}
          onDeferred={() => {
            setIsDeferred(true);
            navigation.goBack();
          }}
        />
      )}
      {earlierReviews.length > 0 && <EarlierReviews reviews={earlierReviews} />}
    </FormScreen>
  );
}
