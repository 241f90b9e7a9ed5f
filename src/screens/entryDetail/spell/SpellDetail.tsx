import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText, BadgeList, Section } from '../../../components';
import type { Ingredient } from '../../../domain/entry/spell';
import { t } from '../../../i18n';
import { colors, spacing } from '../../../theme';
import type { DetailProps } from '../DetailProps';
import { EntryHeading } from '../EntryHeading';
import { SpellTimeline } from './SpellTimeline';

function IngredientLine({ name, qty }: Ingredient): ReactElement {
  return (
    <View accessible style={styles.line}>
      <AppText style={styles.ingredientText}>{name}</AppText>
      {qty !== '' && (
        <>
          <View style={styles.leader}>
            <Svg width="100%" height={2}>
              <Line
                x1={0}
                y1={1}
                x2="100%"
                y2={1}
                stroke={colors.textSecondary}
                strokeOpacity={0.4}
                strokeDasharray="1 3"
              />
            </Svg>
          </View>
          <AppText
            color="textSecondary"
            align="right"
            style={styles.ingredientText}
          >
            {qty}
          </AppText>
        </>
      )}
    </View>
  );
}

export function SpellDetail({
  entry,
  relations,
}: DetailProps<'spell'>): ReactElement {
  const { intent, ingredients, steps, categories } = entry.details;
  return (
    <>
      <EntryHeading entry={entry} quote={intent} />
      <SpellTimeline entry={entry} relations={relations} />
      {ingredients.length > 0 && (
        <Section title={t('spell.ingredients')}>
          <View style={styles.lines}>
            {ingredients.map((ingredient, index) => (
              <IngredientLine key={index} {...ingredient} />
            ))}
          </View>
        </Section>
      )}
      {steps.length > 0 && (
        <Section title={t('spell.steps')}>
          {steps.map((step, index) => (
            <View key={index} style={styles.line}>
              <AppText color="accent" style={styles.stepNumber}>
                {index + 1}
              </AppText>
              <AppText selectable style={styles.stepText}>
                {step}
              </AppText>
            </View>
          ))}
        </Section>
      )}
      {categories.length > 0 && (
        <Section title={t('spell.categories')}>
          <BadgeList
            labels={categories.map(category => t(`spell.category.${category}`))}
          />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.sm },
  ingredientText: { flexShrink: 1 },
  leader: {
    flex: 1,
    minWidth: spacing.lg,
    justifyContent: 'flex-end',
    paddingBottom: 6,
  },
  stepNumber: { minWidth: spacing.lg },
  stepText: { flex: 1 },
});
