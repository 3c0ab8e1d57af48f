import { createSelector } from '@reduxjs/toolkit';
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
import { useAppSelector } from '../../store/hooks';
import { selectActivePlots, selectActivities } from '../../store/recordSelectors';

const selectShortcuts = createSelector(
  [selectActivities, selectActivePlots],
  (activities, plots) => {
    const ambiguousCropIds = listCropsOnSeveralPlots(activities, plots);
    return listRepeatableActivities(activities, plots).map((activity) => ({
      activity,
      isCropAmbiguous: ambiguousCropIds.some((cropId) => cropId === activity.crop),
    }));
  },
);

export function LogAgainSection(): ReactNode {
  const { t } = useTranslation();
  const shortcuts = useAppSelector(selectShortcuts);
  if (shortcuts.length === 0) return null;

  return (
    <Section title={t('home.logAgain')}>
      <ChipRow>
        {shortcuts.map((shortcut) => (
          <ShortcutChip key={getShortcutKey(shortcut.activity)} {...shortcut} />
        ))}
      </ChipRow>
    </Section>
  );
}
