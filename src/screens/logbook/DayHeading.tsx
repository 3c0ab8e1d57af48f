import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { formatTotals } from './formatTotals';
import { HarvestSheet } from './HarvestSheet';
import { Section } from '../../components/Section';
import { calculateActivityTotals } from '../../domain/activityTotals';
import type { Activity } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';

type Props = { title: string; activities: Activity[] };

/** Fewer harvests can be read from their rows. */
const MIN_SUMMARIZED_HARVEST_COUNT = 4;

/** Each save regroups the days into new arrays, most of them with the same elements. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return previous.title === next.title && shallowEqual(previous.activities, next.activities);
}

export const DayHeading = memo(function DayHeading({ title, activities }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const harvests = activities.filter(({ type }) => type === 'harvest');
  const action = { label: t('logbook.harvests.action'), onPress: () => setIsSheetOpen(true) };

  return (
    <View style={styles.heading}>
      <Section
        title={title}
        summary={formatTotals(calculateActivityTotals(activities), format)}
        action={harvests.length >= MIN_SUMMARIZED_HARVEST_COUNT ? action : undefined}
      />
      {isSheetOpen && (
        <HarvestSheet title={title} harvests={harvests} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
