import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CropImage } from '../../components/art/CropImage';
import { Landscape } from '../../components/art/Landscape';
import { Avatar } from '../../components/Avatar';
import { Tag } from '../../components/Tag';
import { getRegionName } from '../../domain/regions';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';

const AVATAR_SIZE = 64;
const MAX_CROP_COUNT = 6;

/** The top of a RowGroup. */
export function ProfileHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { displayName, email, skillLevel, region, cropTypes } = useAppSelector(selectUser);

  return (
    <>
      <Landscape style={styles.cover} />
      <View style={styles.content}>
        <View style={styles.imageRow}>
          <View style={styles.avatarBorder}>
            <Avatar name={displayName} size={AVATAR_SIZE} />
          </View>
          {cropTypes.slice(0, MAX_CROP_COUNT).map((cropId) => (
            <CropImage key={cropId} cropId={cropId} size={26} />
          ))}
        </View>
        <View>
          <AppText variant="heading">{displayName}</AppText>
          {email ? (
            <AppText variant="caption" color="muted" numberOfLines={1} ellipsizeMode="middle">
              {email}
            </AppText>
          ) : null}
        </View>
        <View style={styles.tags}>
          <Tag tone="primary" icon="leaf-outline" label={t(`common.skillLevels.${skillLevel}`)} />
          {region && (
            <View style={styles.regionTag}>
              <Tag tone="neutral" icon="earth-outline" label={getRegionName(region, language)} />
            </View>
          )}
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { aspectRatio: 5 / 2 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  imageRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginTop: -AVATAR_SIZE / 2,
  },
  avatarBorder: {
    marginLeft: -spacing.xs,
    marginRight: 'auto',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  regionTag: { maxWidth: '100%' },
}));
