import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgeGrid } from './BadgeGrid';
import { Section } from '../../../components/Section';
import { groupBadges, selectPreviewBadges } from '../../../domain/achievements';
import { useBadges } from '../queries';

type Props = { onSeeAll: () => void };

export function BadgePreview({ onSeeAll }: Props): ReactNode {
  const { t } = useTranslation();
  const badges = useBadges().data?.items;
  if (!badges) return null;

  const earnedCount = groupBadges(badges).earned.length;
  const label = t('achievements.progress', { value: earnedCount, target: badges.length });
  return (
    <Section title={t('achievements.tabs.badges')} action={{ label, onPress: onSeeAll }}>
      <BadgeGrid badges={selectPreviewBadges(badges)} />
    </Section>
  );
}
