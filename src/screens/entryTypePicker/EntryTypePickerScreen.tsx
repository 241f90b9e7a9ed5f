import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  ENTRY_TYPE_ICONS,
  Icon,
  Screen,
  ScrollBody,
} from '../../components';
import { ENTRY_TYPES } from '../../domain/entry/entry';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/routes';
import { colors, radii, spacing } from '../../theme';

export function EntryTypePickerScreen({
  navigation,
}: StackScreenProps<'EntryTypePicker'>): ReactElement {
  return (
    <Screen
      title={t('entry.picker.title')}
      subtitle={t('entry.picker.subtitle')}
      onClose={navigation.goBack}
    >
      <ScrollBody style={styles.body}>
        {ENTRY_TYPES.map(type => (
          <Card
            key={type}
            aria-label={`${t(`entry.type.${type}`)}: ${t(`entry.picker.hint.${type}`)}`}
            isHighlighted={type === 'spell'}
            onPress={() => navigation.replace('Editor', { type })}
            style={styles.card}
          >
            <View style={styles.iconFrame}>
              <Icon name={ENTRY_TYPE_ICONS[type]} size={28} />
            </View>
            <View style={styles.text}>
              <AppText variant="heading">{t(`entry.type.${type}`)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {t(`entry.picker.hint.${type}`)}
              </AppText>
            </View>
            <Icon name="chevron-right" size={20} color="textSecondary" />
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  iconFrame: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.accentMuted,
    borderRadius: radii.md,
    backgroundColor: colors.input,
  },
  text: { flex: 1 },
});
