import type { ReactElement } from 'react';
import { Icon, Section, SummaryCard } from '../../components';
import type { DraftSummary } from '../../database/draftRepository';
import { getDraftKey, type DraftTarget } from '../../domain/draft';
import { t } from '../../i18n';
import type { StackNavigation } from '../../navigation/routes';
import { useStackNavigation } from '../shared/useStackNavigation';

function resumeDraft(navigation: StackNavigation, target: DraftTarget): void {
  const shouldResumeDraft = true;
  switch (target.kind) {
    case 'entry':
      return navigation.navigate('Editor', {
        type: target.entryType,
        entryId: target.entryId,
        shouldResumeDraft,
      });
    case 'review':
      return navigation.navigate('Review', {
        entryId: target.entryId,
        reviewId: target.reviewId,
        shouldResumeDraft,
      });
    case 'voiceNote':
      return navigation.navigate('VoiceRecorder', {
        entryId: target.entryId,
        shouldResumeDraft,
      });
  }
}

function formatDraftKind(target: DraftTarget): string {
  return target.kind === 'entry'
    ? t('home.draftKind.entry', { type: t(`entry.type.${target.entryType}`) })
    : t(`home.draftKind.${target.kind}`);
}

export function DraftsSection({
  drafts,
}: {
  drafts: DraftSummary[];
}): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Section title={t('home.drafts')}>
      {drafts.map(({ target, title }) => (
        <SummaryCard
          key={getDraftKey(target)}
          leading={<Icon name="pencil-outline" />}
          title={title || t('home.untitledDraft')}
          caption={formatDraftKind(target)}
          trailingIcon="chevron-right"
          onPress={() => resumeDraft(navigation, target)}
        />
      ))}
    </Section>
  );
}
