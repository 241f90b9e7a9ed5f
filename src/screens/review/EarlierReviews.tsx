import type { ReactElement } from 'react';
import {
  ListRow,
  MoonDisc,
  OutcomeStars,
  RowGroup,
  Section,
} from '../../components';
import type { Review } from '../../domain/review';
import { t } from '../../i18n';
import { useDateFormatter } from '../../i18n/dateFormatter';
import { joinWithDots } from '../../i18n/formatText';

export function EarlierReviews({
  reviews,
}: {
  reviews: Review[];
}): ReactElement {
  const { formatDate } = useDateFormatter();
  return (
    <Section title={t('review.earlier')}>
      <RowGroup>
        {reviews.map(review => (
          <ListRow
            key={review.id}
            leading={<MoonDisc elongation={review.moon.elongation} size={20} />}
            title={t(`review.manifestedSummary.${review.manifested}`)}
            caption={joinWithDots([
              formatDate(new Date(review.createdAt), 'date'),
              review.observations,
            ])}
            trailing={
              review.outcome !== null && (
                <OutcomeStars outcome={review.outcome} starSize={12} />
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
