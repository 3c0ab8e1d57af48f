import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RankingRow } from './RankingRow';
import type { Practices } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useCollapsedList } from '../../../components/useCollapsedList';
import { joinDetails } from '../../../domain/text';
import { useFigureFormats } from '../figures/useFigureFormats';
import { CardNotice } from '../insights/CardNotice';
import type { AnalyticsFilter } from '../queries';

type Props = { practices: Practices; filter: AnalyticsFilter };

const RANKING_NAMES = ['crops', 'plots', 'varieties'] as const;
const COLLAPSED_COUNT = 4;

export function RankingSection({ practices, filter }: Props): ReactNode {
  const { t } = useTranslation();
  const { units } = useFigureFormats();
  const [selectedName, setSelectedName] = useState<(typeof RANKING_NAMES)[number]>('crops');
  const names = RANKING_NAMES.filter((value) => value !== 'plots' || !filter.plotId);
  const name = names.includes(selectedName) ? selectedName : 'crops';
  const [isPerArea, setIsPerArea] = useState(false);
  const entries = practices[name][isPerArea ? 'byMarginPerM2' : 'byMargin'];
  const { visibleItems, toggleButton } = useCollapsedList(entries, COLLAPSED_COUNT);

  return (
    <Section
      title={t('analytics.ranking.title')}
      action={{
        label: t(
          isPerArea ? 'analytics.ranking.showTotal' : 'analytics.ranking.showPerArea',
          units,
        ),
        onPress: () => setIsPerArea(!isPerArea),
      }}
    >
      <SegmentedControl
        label={t('analytics.ranking.title')}
        options={names.map((value) => ({ value, label: t(`analytics.ranking.${value}`) }))}
        value={name}
        onChange={setSelectedName}
      />
      {entries.length === 0 ? (
        <Card>
          <CardNotice
            icon="podium-outline"
            title={t('analytics.ranking.emptyTitle')}
            message={t(
              name === 'varieties'
                ? 'analytics.ranking.noVarieties'
                : 'analytics.ranking.noEntries',
            )}
          />
        </Card>
      ) : (
        <>
          <RowGroup>
            {visibleItems.map((entry, index) => (
              <RankingRow key={index} entry={entry} isPerArea={isPerArea} filter={filter} />
            ))}
            {toggleButton}
          </RowGroup>
          <AppText variant="caption" color="muted">
            {joinDetails([
              t(isPerArea ? 'analytics.ranking.perAreaNote' : 'analytics.ranking.totalNote', units),
              entries.some((entry) => entry.isRevenueEstimate) && t('analytics.estimate'),
            ])}
          </AppText>
        </>
      )}
    </Section>
  );
}
