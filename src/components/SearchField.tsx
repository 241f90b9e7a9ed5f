import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../i18n';
import { colors, radii, spacing, typography } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PlainInput } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChange,
  style,
}: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused, style]}>
      <Icon name="magnify" color="textSecondary" />
      <PlainInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChange={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={typography.fixedLarge.maxScale}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          iconSize={18}
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  input: { flex: 1, fontSize: typography.fixedLarge.style.fontSize },
});
