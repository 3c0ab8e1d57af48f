import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutChip } from './ShortcutChip';
import { ChipRow } from '../../components/ChipRow';
import { Section } from '../../components/Section';
import {
  getShortcutKey,
  listCropsOnSeveralPlots,
  listRepeatableActivities,
} from '../../domain/activityShortcuts';
import { useScreenActivities } from '../../hooks/useScreenActivities';
import { useAppSelector } from '../../store/hooks';
import { selectActivePlots } from '../../store/recordSelectors';

export function LogAgainSection(): ReactNode {
  const { t } = useTranslation();
  const activities = useScreenActivities();
  const plots = useAppSelector(selectActivePlots);
  const repeatableActivities = listRepeatableActivities(activities, plots);
  if (repeatableActivities.length === 0) return null;

  const ambiguousCropIds = listCropsOnSeveralPlots(activities, plots);
  return (
    <Section title={t('home.logAgain')}>
      <ChipRow>
        {repeatableActivities.map((activity) => (
          <ShortcutChip
            key={getShortcutKey(activity)}
            activity={activity}
            isCropAmbiguous={ambiguousCropIds.some((cropId) => cropId === activity.crop)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
