import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ToastSlot } from '../../components/ToastSlot';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

type Props = {
  itemCount: number;
  onOpenList: () => void;
  onAddPlace: () => void;
  children: ReactNode;
};

/** It lies below the map and not over it, because the provider's logo must stay visible. */
export function MapPanel({ itemCount, onOpenList, onAddPlace, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.md;
  return (
    <View style={[styles.panel, { paddingBottom }]}>
      <ScrollView aria-live="polite" alwaysBounceVertical={false}>
        {children}
      </ScrollView>
      <ToastSlot />
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="list"
            label={t('map.openList', { count: itemCount })}
            disabled={itemCount === 0}
            onPress={onOpenList}
          />
          <Button icon="add" label={t('map.addPlace')} onPress={onAddPlace} />
        </ButtonRow>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    maxHeight: '45%',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  buttons: { paddingHorizontal: spacing.lg },
}));
