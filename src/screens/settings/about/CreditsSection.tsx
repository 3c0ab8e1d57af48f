import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIT_LICENSE_PARAGRAPHS } from './mitLicense';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { SettingIcon } from '../../../components/SettingIcon';
import { Sheet } from '../../../components/Sheet';
import { spacing } from '../../../theme/tokens';

const CREDITS = [
  { name: 'weather', icon: 'rainy-outline', tone: 'watering' },
  { name: 'calendars', icon: 'calendar-outline', tone: 'sowing' },
  { name: 'prices', icon: 'pricetag-outline', tone: 'harvest' },
  { name: 'footprints', icon: 'leaf-outline', tone: 'success' },
  { name: 'frost', icon: 'snow-outline', tone: 'maintenance' },
  { name: 'cropCodes', icon: 'barcode-outline', tone: 'treatment' },
  { name: 'regions', icon: 'earth-outline', tone: 'fertilizing' },
  { name: 'artwork', icon: 'color-palette-outline', tone: 'harvest' },
] as const;

export function CreditsSection(): ReactNode {
  const { t } = useTranslation();
  const [isLicenseOpen, setIsLicenseOpen] = useState(false);

  return (
    <Section title={t('about.credits.title')}>
      <RowGroup>
        {CREDITS.map(({ name, ...tile }) => (
          <View key={name} style={styles.row}>
            <SettingIcon {...tile} />
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{t(`about.credits.${name}.title`)}</AppText>
              <AppText variant="caption">{t(`about.credits.${name}.source`)}</AppText>
              <AppText variant="caption" color="muted">
                {t(`about.credits.${name}.note`)}
              </AppText>
            </View>
          </View>
        ))}
        <ListRow
          leading={<SettingIcon icon="document-text-outline" tone="neutral" />}
          title={t('about.credits.mitLicense')}
          onPress={() => setIsLicenseOpen(true)}
        />
      </RowGroup>
      <AppText variant="caption" color="muted">
        {t('about.credits.transcriptions')}
      </AppText>
      {isLicenseOpen && (
        <Sheet title={t('about.credits.mitLicense')} onClose={() => setIsLicenseOpen(false)}>
          {MIT_LICENSE_PARAGRAPHS.map((paragraph) => (
            <AppText key={paragraph} variant="caption" color="secondary">
              {paragraph}
            </AppText>
          ))}
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
});
