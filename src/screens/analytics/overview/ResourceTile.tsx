import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { Tag } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme/tokens';

const RESOURCES = [
  { name: 'water', icon: 'water-outline', tone: 'watering' },
  { name: 'fertilizer', icon: 'leaf-outline', tone: 'sowing' },
  { name: 'labor', icon: 'time-outline', tone: 'fertilizing' },
  { name: 'equipment', icon: 'construct-outline', tone: 'maintenance' },
] as const;

export function ResourceTile(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tag = (
    <View style={styles.tag}>
      <Tag tone="treatment" label={t('analytics.resources.comingSoon')} />
    </View>
  );

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)}>
        <Card style={styles.tile}>
          <IconTile icon="sparkles-outline" tone="treatment" />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{t('analytics.resources.title')}</AppText>
            {tag}
          </View>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Card>
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t('analytics.resources.title')} onClose={() => setIsSheetOpen(false)}>
          {tag}
          <AppText color="secondary">{t('analytics.resources.message')}</AppText>
          <RowGroup>
            {RESOURCES.map(({ name, icon, tone }) => (
              <ListRow
                key={name}
                leading={<IconTile icon={icon} tone={tone} />}
                title={t(`analytics.resources.${name}`)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: spacing.xs },
  tag: { alignSelf: 'flex-start' },
});
