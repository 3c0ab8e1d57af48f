import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PublicBadge } from '../../../api/generated';
import { BadgeMedal } from '../../../components/achievements/BadgeMedal';
import { AppText } from '../../../components/AppText';
import { ChipRow } from '../../../components/ChipRow';
import { Section } from '../../../components/Section';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/tokens';

type Props = { badges: PublicBadge[] };

export function ProfileBadges({ badges }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  if (badges.length === 0) return null;

  return (
    <View style={styles.section}>
      <Section title={t('community.profile.badges')} summary={formatNumber(badges.length)}>
        <ChipRow>
          {badges.map(({ code, title, rule }) => (
            <View key={code} accessible accessibilityHint={rule} style={styles.badge}>
              <BadgeMedal code={code} isEarned size={56} />
              <AppText variant="captionStrong" align="center">
                {title}
              </AppText>
            </View>
          ))}
        </ChipRow>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  badge: {
    minWidth: 88,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    gap: spacing.xs,
  },
});
