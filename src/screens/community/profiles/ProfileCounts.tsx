import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PublicProfile } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/tokens';

type Props = { profile: PublicProfile };

export function ProfileCounts({ profile }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const counts = [
    ['posts', profile.postCount],
    ['followers', profile.followerCount],
    ['following', profile.followingCount],
  ] as const;

  return (
    <View style={styles.counts}>
      {counts.map(([name, count]) => {
        // Only a user's own followers and followed users are listed.
        const hasList = profile.isOwn && name !== 'posts';
        const content = (
          <>
            <AppText variant="figure">{formatNumber(count)}</AppText>
            <AppText variant="captionStrong" color={hasList ? 'primary' : 'muted'}>
              {t(`community.profile.counts.${name}`)}
            </AppText>
          </>
        );
        return hasList ? (
          <Touchable
            key={name}
            onPress={() => navigation.navigate('FollowList', { relation: name })}
            style={styles.count}
          >
            {content}
          </Touchable>
        ) : (
          <View key={name} accessible style={styles.count}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  count: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
});
