import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RatioBar } from '../../components/charts/RatioBar';
import { SwitchRow } from '../../components/SwitchRow';
import { Tag } from '../../components/Tag';
import { TintedCard } from '../../components/TintedCard';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { spacing } from '../../theme/tokens';

type Props = {
  treatmentCount: number;
  incompleteCount: number;
  isIncompleteOnly: boolean;
  onIncompleteOnlyChange: (isIncompleteOnly: boolean) => void;
};

export function RegisterSummary({
  treatmentCount,
  incompleteCount,
  isIncompleteOnly,
  onIncompleteOnlyChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const { skillLevel, regionCode, siret } = useAppSelector(selectUser);
  const isSiretMissing = skillLevel === 'pro' && regionCode?.startsWith('FR') && !siret;

  return (
    <>
      <TintedCard tone="treatment">
        <View style={styles.progress}>
          <View style={styles.counts}>
            <AppText variant="figure" tone="treatment">
              {t('treatments.count', {
                count: treatmentCount,
                number: formatNumber(treatmentCount),
              })}
            </AppText>
            {incompleteCount > 0 ? (
              <Tag
                tone="warning"
                label={t('treatments.register.incompleteCount', {
                  number: formatNumber(incompleteCount),
                })}
              />
            ) : (
              <Tag tone="success" icon="checkmark" label={t('treatments.register.complete')} />
            )}
          </View>
          <RatioBar tone="treatment" ratio={1 - incompleteCount / treatmentCount} />
        </View>
        {incompleteCount > 0 && incompleteCount < treatmentCount && (
          <SwitchRow
            title={t('treatments.register.incompleteOnly')}
            value={isIncompleteOnly}
            onChange={onIncompleteOnlyChange}
          />
        )}
      </TintedCard>
      {isSiretMissing && (
        <Banner
          tone="warning"
          icon="business-outline"
          message={t('treatments.register.siretMissing')}
          action={{ label: t('common.add'), onPress: () => navigation.navigate('ProfileEditor') }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md, padding: spacing.lg },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
