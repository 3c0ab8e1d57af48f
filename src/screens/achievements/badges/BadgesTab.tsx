import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgeGrid } from './BadgeGrid';
import { Section } from '../../../components/Section';
import { groupBadges } from '../../../domain/achievements';
import { ProgressHero } from '../ProgressHero';
import { useBadges } from '../queries';
import { TabContent } from '../TabContent';

export function BadgesTab(): ReactNode {
  const { t } = useTranslation();
  const query = useBadges();
  const badges = query.data?.items ?? [];
  const { earned, locked } = groupBadges(badges);
  const [nextBadge] = locked;

  return (
    <TabContent query={query}>
      <ProgressHero
        ratio={earned.length / badges.length}
        title={t('achievements.badges.summary', { earned: earned.length, total: badges.length })}
        subtitle={
          nextBadge
            ? t('achievements.badges.next', { title: nextBadge.title })
            : t('achievements.badges.allEarned')
        }
        caption={nextBadge?.rule}
      />
      {earned.length > 0 && (
        <Section title={t('achievements.badges.earned')}>
          <BadgeGrid badges={earned} />
        </Section>
      )}
      {locked.length > 0 && (
        <Section title={t('achievements.badges.locked')}>
          <BadgeGrid badges={locked} />
        </Section>
      )}
    </TabContent>
  );
}
