import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRecommendationContent, type Recommendation } from './useRecommendationContent';
import { ListRow } from '../../../components/ListRow';
import { TintedCard } from '../../../components/TintedCard';
import { useCollapsedList } from '../../../components/useCollapsedList';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';

type Props = { recommendations: Recommendation[] };

const COLLAPSED_COUNT = 2;

export function RecommendationList({ recommendations }: Props): ReactNode {
  const styles = useStyles();
  const describeRecommendation = useRecommendationContent();
  const { visibleItems, toggleButton } = useCollapsedList(recommendations, COLLAPSED_COUNT);

  return (
    <View style={styles.list}>
      {visibleItems
        .map(describeRecommendation)
        .map(({ illustration: Illustration, tone, ...rowProps }, index) => (
          <TintedCard key={index} tone={tone}>
            <ListRow
              {...rowProps}
              leading={
                <View aria-hidden style={styles.image}>
                  <Illustration width={28} height={28} />
                </View>
              }
            />
          </TintedCard>
        ))}
      {toggleButton}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  image: { padding: spacing.sm, borderRadius: radii.field, backgroundColor: colors.card },
}));
