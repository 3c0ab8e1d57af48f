import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { StaleCopyBanner } from '../../../components/StaleCopyBanner';
import type { StoredQuery } from '../../../hooks/useStoredQuery';
import { useAppSelector } from '../../../store/hooks';
import { selectRejectedMutations } from '../../../store/queueSlice';
import { spacing } from '../../../theme/tokens';

type Props = { firstPage: StoredQuery<unknown> };

export function FeedBanners({ firstPage }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rejectedCount = useAppSelector(
    (state) => selectRejectedMutations(state).filter(({ kind }) => kind === 'post').length,
  );

  return (
    <View style={styles.banners}>
      <StaleCopyBanner query={firstPage} />
      {rejectedCount > 0 && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t('community.feed.rejectedCount', { count: rejectedCount })}
          action={{
            label: t('common.sync.review'),
            onPress: () => navigation.navigate('NotSaved'),
          }}
        />
      )}
      {/* Adds a gap below the last banner, and none when there is no banner. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.md },
});
