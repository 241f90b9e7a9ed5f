import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import starCardImage from '../../assets/tarot/17-the-star.webp';
import {
  AppText,
  Card,
  ListRow,
  MoonDisc,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '../../components';
import { FONT_CREDITS } from '../../data/fontLicenses';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { FontLicenseRow } from './FontLicenseRow';

const PICTURE_WIDTH = 56;
const FULL_MOON_ELONGATION = 180;

const SOFTWARE_CREDITS = [
  { name: 'astronomy', icon: 'orbit' },
  { name: 'weekData', icon: 'calendar-week-begin-outline' },
  { name: 'icons', icon: 'shape-outline' },
  { name: 'database', icon: 'database-outline' },
  { name: 'framework', icon: 'react' },
] as const;

interface PictureCreditProps {
  name: 'tarot' | 'moon';
  children: ReactNode;
}

function PictureCredit({ name, children }: PictureCreditProps): ReactElement {
  return (
    <Card style={styles.pictureCredit}>
      <View aria-hidden>{children}</View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">
          {t(`settings.credits.${name}.title`)}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {t(`settings.credits.${name}.text`)}
        </AppText>
      </View>
    </Card>
  );
}

export function CreditsScreen({
  navigation,
}: StackScreenProps<'Credits'>): ReactElement {
  return (
    <Screen title={t('settings.credits.title')} onBack={navigation.goBack}>
      <ScrollBody>
        <Section title={t('settings.credits.pictures')}>
          <PictureCredit name="tarot">
            <Image source={starCardImage} style={styles.tarotCard} />
          </PictureCredit>
          <PictureCredit name="moon">
            <MoonDisc elongation={FULL_MOON_ELONGATION} size={PICTURE_WIDTH} />
          </PictureCredit>
        </Section>
        <Section title={t('settings.credits.words')}>
          <RowGroup>
            <ListRow
              icon="feather"
              title={t('settings.credits.meanings.title')}
              caption={t('settings.credits.meanings.text')}
            />
          </RowGroup>
        </Section>
        <Section title={t('settings.credits.typefaces')}>
          <RowGroup>
            {FONT_CREDITS.map(font => (
              <FontLicenseRow key={font.name} {...font} />
            ))}
          </RowGroup>
        </Section>
        <Section title={t('settings.credits.software')}>
          <RowGroup>
            {SOFTWARE_CREDITS.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`settings.credits.${name}.title`)}
                caption={t(`settings.credits.${name}.text`)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pictureCredit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  text: { flex: 1, gap: spacing.xs },
  tarotCard: { width: PICTURE_WIDTH, height: 98, borderRadius: spacing.xs },
});
