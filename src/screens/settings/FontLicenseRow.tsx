import { useState, type ReactElement } from 'react';
import { AppText, Icon, ListRow, Section, Sheet } from '../../components';
import { OPEN_FONT_LICENSE, type FontCredit } from '../../data/fontLicenses';
import { t } from '../../i18n';

/** Credits a typeface, and opens its full licence. */
export function FontLicenseRow({ name, copyright }: FontCredit): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="format-font"
        title={name}
        caption={t('settings.credits.fontLicense')}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={name}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText variant="label">{copyright}</AppText>
        <AppText variant="labelStrong">{OPEN_FONT_LICENSE.title}</AppText>
        {OPEN_FONT_LICENSE.sections.map(({ heading, paragraphs }) => (
          <Section key={heading} title={heading}>
            {paragraphs.map(paragraph => (
              <AppText key={paragraph} variant="label" color="textSecondary">
                {paragraph}
              </AppText>
            ))}
          </Section>
        ))}
      </Sheet>
    </>
  );
}
