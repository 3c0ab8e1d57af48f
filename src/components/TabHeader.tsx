import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Touchable } from './Touchable';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/sessionSlice';
import { sizes, spacing } from '../theme/tokens';

type Props = { title: string; overline?: string; actions?: ReactNode };

export function TabHeader({ title, overline, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useAppSelector(selectUser);

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline ? (
          <AppText variant="caption" color="muted">
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {title}
        </AppText>
      </View>
      {actions}
      <Touchable
        aria-label={t('common.profileButton')}
        onPress={() => navigation.navigate('Settings')}
        style={styles.avatarButton}
      >
        <Avatar name={displayName} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  avatarButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
