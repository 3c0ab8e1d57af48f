import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Sheet } from './Sheet';
import { useContactEmail } from '../hooks/useContactEmail';
import { spacing } from '../theme/tokens';

export type LegalDocument = 'terms' | 'privacy';

type Props = { name: LegalDocument; onClose: () => void };

export function LegalSheet({ name, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const email = useContactEmail();
  const sections = [
    ...Object.values(t(`about.${name}.sections`, { returnObjects: true })),
    {
      heading: t('about.contact.title'),
      text: email ? t('about.contact.text', { email }) : t('about.contact.unavailable'),
    },
  ];

  return (
    <Sheet title={t(`about.${name}.title`)} onClose={onClose}>
      {sections.map(({ heading, text }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="section">
            {heading}
          </AppText>
          <AppText selectable color="secondary">
            {text}
          </AppText>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
