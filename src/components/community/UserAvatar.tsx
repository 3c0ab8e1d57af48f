import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PublicUser } from '../../api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { IconTile } from '../IconTile';

type Props = { user: PublicUser; size?: number };

const AVATAR_TONES = ['harvest', 'watering', 'fertilizing', 'treatment', 'maintenance'] as const;

/** Green for the signed-in user, and for anyone else a color derived from their id. */
export function UserAvatar({ user, size = 40 }: Props): ReactNode {
  const { tones } = useTheme();
  const isOwn = useAppSelector(selectUser).id === user.id;
  if (user.isDeleted || !user.displayName)
    return <IconTile icon="person-outline" size={size} isRound />;
  if (isOwn) return <Avatar name={user.displayName} size={size} />;

  const [initial = ''] = user.displayName;
  const tone = AVATAR_TONES[parseInt(user.id.slice(-4), 16) % AVATAR_TONES.length] ?? 'neutral';
  const backgroundColor = tones[tone].foreground;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant={size > sizes.control ? 'title' : 'bodyStrong'}
        color="card"
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
