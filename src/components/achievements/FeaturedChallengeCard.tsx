import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ChallengeRow } from './ChallengeRow';
import { api } from '../../api/generated';
import { useDerivedDataInvalidation } from '../../hooks/useDerivedDataInvalidation';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { radii } from '../../theme/tokens';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';

const SKELETON_HEIGHT = 94;

/** The active challenge, else a suggested one. Renders nothing when there is neither. */
export function FeaturedChallengeCard(): ReactNode {
  const navigation = useNavigation();
  useDerivedDataInvalidation();
  const { data, error } = useStoredQuery('challenges/featured', api.useGetFeaturedChallengeQuery());

  if (!data && !error) return <Skeleton height={SKELETON_HEIGHT} borderRadius={radii.card} />;
  if (!data?.challenge) return null;
  return (
    <Card isPadded={false}>
      <ChallengeRow
        challenge={data.challenge}
        onPress={() => navigation.navigate('Achievements')}
      />
    </Card>
  );
}
