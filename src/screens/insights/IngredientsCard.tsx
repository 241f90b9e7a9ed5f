import type { ReactElement } from 'react';
import type { FilterTerm } from '../../domain/browseCriteria';
import type { IngredientUsage } from '../../domain/insights/insights';
import { t } from '../../i18n';
import { BarRow } from './BarRow';
import { ChartCard } from './ChartCard';
import { formatCount } from './insightsText';

function summarizeIngredients([first, second]: IngredientUsage[]): string {
  if (!first) {
    return t('insights.ingredients.empty');
  }
  return first.spellCount === second?.spellCount
    ? t('insights.ingredients.tied')
    : t('insights.ingredients.leading', { name: first.label });
}

interface IngredientsCardProps {
  /** Most used first. */
  ingredients: IngredientUsage[];
  totalSpellCount: number;
  onSelect(ingredient: FilterTerm): void;
}

export function IngredientsCard({
  ingredients,
  totalSpellCount,
  onSelect,
}: IngredientsCardProps): ReactElement {
  return (
    <ChartCard
      title={t('insights.ingredients.title')}
      summary={summarizeIngredients(ingredients)}
      note={t('insights.ingredients.note', {
        spells: t('insights.spells', { count: totalSpellCount }),
      })}
    >
      {ingredients.length > 0 &&
        ingredients.map(({ key, label, spellCount }) => (
          <BarRow
            key={key}
            label={label}
            value={spellCount}
            maxValue={ingredients[0].spellCount}
            valueText={formatCount(spellCount)}
            description={t('insights.namedValue', {
              name: label,
              value: t('insights.spells', { count: spellCount }),
            })}
            isEmphasized={spellCount === ingredients[0].spellCount}
            onPress={() => onSelect({ key, label })}
          />
        ))}
    </ChartCard>
  );
}
