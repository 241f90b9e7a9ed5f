import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  ListRow,
  MoonDisc,
  RowGroup,
  Section,
} from '../../../components';
import { SigilFrame } from '../../../components/SigilFrame';
import { computeMoonPosition } from '../../../domain/moon/moonPosition';
import { useFittedSize } from '../../../hooks/useFittedSize';
import { t } from '../../../i18n';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import { formatPhaseInSign } from '../../../i18n/formatText';
import { spacing } from '../../../theme';
import type { DetailProps } from '../DetailProps';
import { EntryHeading } from '../EntryHeading';

const MAX_SIGIL_SIZE = 300;

function ActivatedRow({ activatedAt }: { activatedAt: Date }): ReactElement {
  const { formatDate } = useDateFormatter();
  const moon = computeMoonPosition(activatedAt);
  return (
    <ListRow
      leading={<MoonDisc elongation={moon.elongation} size={22} />}
      title={t('sigil.activatedOn', {
        date: formatDate(activatedAt, 'dateLong'),
      })}
      caption={formatPhaseInSign(moon)}
    />
  );
}

export function SigilDetail({ entry }: DetailProps<'sigil'>): ReactElement {
  const size = useFittedSize(MAX_SIGIL_SIZE);
  const { strokes, intent, activatedAt, activationMethod, activationNotes } =
    entry.details;
  return (
    <>
      <EntryHeading
        entry={entry}
        picture={<SigilFrame strokes={strokes} size={size} />}
        quote={intent}
      />
      <Section title={t('sigil.activation')}>
        <RowGroup>
          {activatedAt === null ? (
            <ListRow
              icon="creation-outline"
              color="textSecondary"
              title={t('sigil.notActivated')}
            />
          ) : (
            <ActivatedRow activatedAt={new Date(activatedAt)} />
          )}
          {activationMethod !== '' && (
            <ListRow
              icon="auto-fix"
              title={activationMethod}
              caption={t('sigil.method')}
            />
          )}
          {activationNotes !== '' && (
            <AppText selectable style={styles.notes}>
              {activationNotes}
            </AppText>
          )}
        </RowGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  notes: { paddingVertical: spacing.md },
});
