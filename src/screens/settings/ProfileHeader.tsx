import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { getRegionName } from '../../domain/regions';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { spacing } from '../../theme/tokens';

export function ProfileHeader(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { displayName, email, skillLevel, region } = useAppSelector(selectUser);

  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={displayName} size={60} />
        <View style={styles.names}>
          <AppText variant="heading">{displayName}</AppText>
          {email ? (
            <AppText variant="caption" color="muted" numberOfLines={1} ellipsizeMode="middle">
              {email}
            </AppText>
          ) : null}
        </View>
      </View>
      <View style={styles.tags}>
        <Tag tone="primary" icon="leaf-outline" label={t(`common.skillLevels.${skillLevel}`)} />
        {region && (
          <View style={styles.regionTag}>
            <Tag tone="neutral" icon="earth-outline" label={getRegionName(region, language)} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  regionTag: { maxWidth: '100%' },
});
