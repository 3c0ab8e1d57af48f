import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { spacing } from '../theme/tokens';

type Props = { title: string; dismissAction?: 'back' | 'close'; actions?: ReactNode };

export function StackHeader({ title, dismissAction = 'back', actions }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={dismissAction === 'back' ? 'arrow-back' : 'close'}
        label={t(`common.${dismissAction}`)}
        onPress={navigation.goBack}
      />
      <AppText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, marginHorizontal: spacing.xs },
});
