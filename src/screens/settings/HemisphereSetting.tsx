import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, HemisphereContext, MoonDisc } from '../../components';
import { HEMISPHERES, type Hemisphere } from '../../domain/settings';
import { useAppStore } from '../../hooks/useAppRuntime';
import { useRunOperation } from '../../hooks/useRunOperation';
import { t } from '../../i18n';
import { updateSettings } from '../../operations/updateSettings';
import { spacing } from '../../theme';
import { ChoiceSetting, type Choice } from './ChoiceSetting';

const WAXING_CRESCENT_ELONGATION = 65;

function createChoice(hemisphere: Hemisphere): Choice<Hemisphere> {
  const caption = t(`settings.hemisphere.${hemisphere}.caption`);
  return {
    value: hemisphere,
    label: t(`settings.hemisphere.${hemisphere}.label`),
    caption,
    preview: (
      <View style={styles.preview}>
        <HemisphereContext value={hemisphere}>
          <MoonDisc elongation={WAXING_CRESCENT_ELONGATION} size={52} />
        </HemisphereContext>
        <AppText variant="label" color="textSecondary" style={styles.caption}>
          {caption}
        </AppText>
      </View>
    ),
  };
}

export function HemisphereSetting(): ReactElement {
  const runOperation = useRunOperation();
  const value = useAppStore('settings', settings => settings.hemisphere);
  return (
    <ChoiceSetting
      icon="earth"
      title={t('settings.hemisphere.title')}
      description={t('settings.hemisphere.description')}
      choices={HEMISPHERES.map(createChoice)}
      value={value}
      onChange={hemisphere =>
        runOperation(context => updateSettings(context, { hemisphere }))
      }
    />
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  caption: { flex: 1 },
});
