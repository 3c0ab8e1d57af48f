import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components/Section';
import { RecommendationList } from '../insights/RecommendationList';
import type { Recommendation } from '../insights/useRecommendationContent';

type Props = { recommendations: Recommendation[] };

export function RecommendationSection({ recommendations }: Props): ReactNode {
  const { t } = useTranslation();
  if (recommendations.length === 0) return null;

  return (
    <Section title={t('analytics.recommendations.title')}>
      <RecommendationList recommendations={recommendations} />
    </Section>
  );
}
