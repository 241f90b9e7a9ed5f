import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, Sheet, type IconName } from '../../components';
import { spacing } from '../../theme';
import { SettingRow } from './SettingRow';

export interface Choice<Value> {
  value: Value;
  label: string;
  caption?: string;
  /** Shows the effect of the choice. `caption` is its text equivalent and is not drawn. */
  preview?: ReactNode;
}

interface ChoiceSettingProps<Value> {
  icon: IconName;
  title: string;
  description: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows the current choice and opens a sheet of the others. */
export function ChoiceSetting<Value>({
  icon,
  title,
  description,
  choices,
  value,
  onChange,
}: ChoiceSettingProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedChoice = choices.find(choice => choice.value === value);

  function renderChoice(choice: Choice<Value>): ReactElement {
    const isSelected = choice === selectedChoice;
    return (
      <Card
        key={choice.label}
        role="radio"
        aria-label={[choice.label, choice.caption].filter(Boolean).join('. ')}
        aria-checked={isSelected}
        isHighlighted={isSelected}
        style={styles.choices}
        onPress={() => {
          setIsSheetVisible(false);
          onChange(choice.value);
        }}
      >
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.label}>
            {choice.label}
          </AppText>
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'accent' : 'textSecondary'}
          />
        </View>
        {choice.preview}
      </Card>
    );
  }

  return (
    <>
      <SettingRow
        icon={icon}
        title={title}
        value={selectedChoice?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={title}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText variant="label" color="textSecondary" align="center">
          {description}
        </AppText>
        <View role="radiogroup" aria-label={title} style={styles.choices}>
          {choices.map(renderChoice)}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
