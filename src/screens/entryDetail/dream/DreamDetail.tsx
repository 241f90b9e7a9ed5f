import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, BadgeList, Card, Icon, Section } from '../../../components';
import { t } from '../../../i18n';
import { colors, radii, spacing } from '../../../theme';
import type { DetailProps } from '../DetailProps';
import { EntryHeading } from '../EntryHeading';
import { TextSection } from '../TextSection';

export function DreamDetail({ entry }: DetailProps<'dream'>): ReactElement {
  const { symbols, emotions, lucid, interpretation } = entry.details;
  return (
    <>
      <EntryHeading entry={entry} />
      {lucid && (
        <View style={styles.lucidBadge}>
          <Icon name="eye-outline" size={18} />
          <AppText variant="section" color="accent">
            {t('dream.lucid')}
          </AppText>
        </View>
      )}
      <TextSection title={t('dream.narrative')} text={entry.body} />
      {symbols.length > 0 && (
        <Section title={t('dream.symbols')}>
          <BadgeList labels={symbols} />
        </Section>
      )}
      {emotions.length > 0 && (
        <Section title={t('dream.emotions')}>
          <BadgeList labels={emotions} />
        </Section>
      )}
      {interpretation !== '' && (
        <Section title={t('dream.interpretation')}>
          <Card>
            <AppText variant="quote" selectable>
              {interpretation}
            </AppText>
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lucidBadge: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
});
