import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PublicProfile } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { SuspendDialog } from '../../../components/community/SuspendDialog';
import { useSetSuspended } from '../../../hooks/useSetSuspended';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/sessionSlice';
import { spacing } from '../../../theme/tokens';

type Props = { profile: PublicProfile };

/** Shown only to moderators. */
export function SuspensionButton({ profile }: Props): ReactNode {
  const { t } = useTranslation();
  const { isModerator } = useAppSelector(selectUser);
  const setSuspended = useSetSuspended();
  const [isConfirming, setIsConfirming] = useState(false);
  const { isOwn, isSuspended } = profile;
  if (!isModerator || isOwn) return null;

  return (
    <View style={styles.container}>
      <Button
        variant="secondary"
        icon={isSuspended ? 'play-circle-outline' : 'pause-circle-outline'}
        label={t(`moderation.suspension.${isSuspended ? 'lift' : 'profileAction'}`)}
        onPress={() => (isSuspended ? setSuspended(profile, false) : setIsConfirming(true))}
      />
      {isConfirming && <SuspendDialog user={profile} onClose={() => setIsConfirming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
});
