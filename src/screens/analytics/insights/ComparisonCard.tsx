import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardNotice } from './CardNotice';
import { ComparisonBars } from './ComparisonBars';
import type { CropAnalyticsResponse } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { getRegionName } from '../../../domain/regions';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/sessionSlice';
import { CardHeading } from '../CardHeading';
import { CalculationSheet } from '../figures/CalculationSheet';
import { useFigureFormats } from '../figures/useFigureFormats';

type Props = { report: CropAnalyticsResponse };

export function ComparisonCard({ report: { comparison, figures, constants } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatFigure, units } = useFigureFormats();
  const { skillLevel, region } = useAppSelector(selectUser);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('analytics.comparison.title');
  const subtitle = t(`analytics.comparison.peers.${skillLevel}`, {
    region: region && getRegionName(region, language),
  });
  const minimumNote = t('analytics.comparison.minimum', { number: constants.minPeerCount });

  return (
    <Card>
      <CardHeading
        title={title}
        subtitle={subtitle}
        action={{
          icon: 'information-circle-outline',
          label: t('analytics.calculationOf', { name: title }),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {comparison.status === 'too_few_peers' && (
        <CardNotice
          icon="people-outline"
          title={t('analytics.comparison.tooFewPeers')}
          message={minimumNote}
        />
      )}
      {comparison.status === 'opted_out' && (
        <>
          <CardNotice
            icon="eye-off-outline"
            title={t('analytics.comparison.optedOut')}
            message={t('analytics.comparison.optedOutHint')}
          />
          <Button
            variant="secondary"
            label={t('common.openSettings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      )}
      {comparison.status === 'ok' &&
        comparison.metrics.map((item) => (
          <ComparisonBars
            key={item.metric}
            comparison={item}
            missingReason={figures.missingReasons[item.metric]}
          />
        ))}
      {isSheetOpen && (
        <CalculationSheet
          result={{ label: subtitle, value: title }}
          formula={t('analytics.formulas.comparison')}
          lines={comparison.metrics.map(({ metric, value, median }) => ({
            label: t(`analytics.figures.${metric}`, units),
            detail: `${t('analytics.comparison.median')} ${formatFigure(metric, median)}`,
            value: formatFigure(metric, value),
          }))}
          notes={[minimumNote, t('analytics.notes.peerPrivacy')]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
