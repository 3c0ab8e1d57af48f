import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { CONTENT_KINDS, type ContentKind } from '../../hooks/useReportedCounts';
import { spacing } from '../../theme/tokens';

type Props = {
  value: ContentKind;
  getCount: (kind: ContentKind) => number;
  onChange: (kind: ContentKind) => void;
};

export function KindFilter({ value, getCount, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <View style={styles.filter}>
      <ChipRow wrap>
        {CONTENT_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={joinDetails([
              t(`moderation.kinds.${kind}`),
              getCount(kind) > 0 && formatNumber(getCount(kind)),
            ])}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingBottom: spacing.md },
});
