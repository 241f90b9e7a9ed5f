import { memo, type ReactElement } from 'react';
import { RatingInput, Section, type FieldProps } from '../../../components';
import { MOOD_RATINGS, type MoodRating } from '../../../domain/entry/spell';
import { t } from '../../../i18n';

/** Pressing the selected rating clears it. */
export const MoodField = memo(function MoodField({
  value,
  onChange,
}: FieldProps<MoodRating | null>): ReactElement {
  return (
    <Section
      title={t('spell.mood')}
      note={value === null ? undefined : t(`spell.moodRating.${value}`)}
    >
      <RatingInput
        label={t('spell.mood')}
        ratings={MOOD_RATINGS}
        value={value}
        onChange={rating => onChange(rating === value ? null : rating)}
      />
    </Section>
  );
});
