import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalculationLine } from './calculationLines';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import type { LabeledAction } from '../../../components/TextButton';
import { TintedCard } from '../../../components/TintedCard';
import { spacing } from '../../../theme/tokens';

type Props = {
  /** The name of the figure, and its value or what stands in for it. */
  result: CalculationLine;
  formula: string;
  lines: CalculationLine[];
  notes: string[];
  action?: LabeledAction;
  onClose: () => void;
};

export function CalculationSheet({
  result,
  formula,
  lines,
  notes,
  action,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const footer = action && (
    <Button
      label={action.label}
      variant="secondary"
      onPress={() => {
        onClose();
        action.onPress();
      }}
    />
  );

  return (
    <Sheet title={t('analytics.calculation')} footer={footer} onClose={onClose}>
      <TintedCard tone="primary" style={styles.result}>
        <AppText variant="label" color="secondary">
          {result.label}
        </AppText>
        <AppText variant="title" tone="primary">
          {result.value}
        </AppText>
        <AppText color="secondary">{formula}</AppText>
      </TintedCard>
      {lines.length > 0 && (
        <RowGroup>
          {lines.map(({ label, detail, value, operator }, index) => (
            <ListRow
              key={index}
              title={label}
              subtitle={detail}
              trailing={
                <View style={styles.operand}>
                  {index > 0 && operator ? (
                    <AppText variant="title" color="primary" style={styles.operator}>
                      {operator}
                    </AppText>
                  ) : null}
                  <AppText variant="bodyStrong">{value}</AppText>
                </View>
              }
            />
          ))}
        </RowGroup>
      )}
      {notes.map((note) => (
        <View key={note} style={styles.note}>
          <Icon name="information-circle-outline" size={18} color="muted" />
          <AppText variant="caption" color="secondary" style={styles.noteText}>
            {note}
          </AppText>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  result: { padding: spacing.lg, gap: spacing.xs },
  operand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // In bold, ÷ is hard to tell from +.
  operator: { fontWeight: '400' },
  note: { flexDirection: 'row', gap: spacing.sm },
  noteText: { flex: 1 },
});
