import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useSeasons } from './useSeasons';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radii, sizes, spacing, textVariants } from '../../theme/tokens';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

type Props = { seasons: number[]; value: number; onChange: (season: number) => void };

/** Android's picker is a dropdown. That of iOS is a tall wheel, so it opens in a sheet. */
export function SeasonPicker({ seasons, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatSeason } = useSeasons();
  const [draft, setDraft] = useState<number | null>(null);

  function getLabel(season: number): string {
    return t('plots.seasonName', { season: formatSeason(season) });
  }

  function renderPicker(selectedSeason: number, onSelect: (season: number) => void): ReactNode {
    return (
      <Picker
        accessibilityLabel={t('plots.season')}
        mode="dropdown"
        // The iOS picker reports every value as a string.
        selectedValue={String(selectedSeason)}
        onValueChange={(season) => onSelect(Number(season))}
        dropdownIconColor={colors.muted}
        style={styles.picker}
        itemStyle={styles.item}
      >
        {seasons.map((season) => (
          <Picker.Item key={season} label={getLabel(season)} value={String(season)} />
        ))}
      </Picker>
    );
  }

  function applySeason(season: number): void {
    setDraft(null);
    onChange(season);
  }

  if (Platform.OS !== 'ios') return <View style={styles.box}>{renderPicker(value, onChange)}</View>;
  return (
    <View style={styles.box}>
      <ListRow
        title={getLabel(value)}
        trailing={<Icon name="chevron-down" size={18} color="muted" />}
        onPress={() => setDraft(value)}
      />
      {draft !== null && (
        <Sheet
          title={t('plots.season')}
          footer={<Button label={t('common.apply')} onPress={() => applySeason(draft)} />}
          onClose={() => setDraft(null)}
        >
          {renderPicker(draft, setDraft)}
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  picker: {
    minHeight: sizes.control - 4,
    marginHorizontal: spacing.sm,
    borderWidth: 0,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: textVariants.body.fontSize,
  },
  item: { color: colors.text },
}));
