import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import SeedlingImage from '../../../assets/illustrations/seedling.svg';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { spacing } from '../../theme/tokens';

export function FirstActivityCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <View style={styles.row}>
        <IconTile tone="primary" size={56} isRound>
          <SeedlingImage width={32} height={32} />
        </IconTile>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t('home.firstActivity.title')}
        </AppText>
      </View>
      <AppText color="secondary">{t('home.firstActivity.message')}</AppText>
      <Button
        icon="add"
        label={t('home.firstActivity.action')}
        onPress={() => navigation.navigate('ActivityForm')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
