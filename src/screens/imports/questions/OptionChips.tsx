import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import type { Option } from '../../../components/pickers/OptionRow';
import { OptionSheet } from '../../../components/pickers/OptionSheet';

type Props<Value extends string> = {
  /** The title of the sheet that lists every option. */
  title: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Called for a press on the selected chip. */
  onClear?: () => void;
};

const MAX_CHIP_COUNT = 6;
const TRUNCATED_CHIP_COUNT = 4;

/** A single choice. A long list shows its first options and the selected one. */
export function OptionChips<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClear,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isTruncated = options.length > MAX_CHIP_COUNT;

  return (
    <>
      {options
        .filter(
          (option, index) => !isTruncated || index < TRUNCATED_CHIP_COUNT || option.value === value,
        )
        .map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => (option.value === value ? onClear?.() : onChange(option.value))}
          />
        ))}
      {isTruncated && (
        <Chip
          icon="search"
          label={t('imports.questions.other')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={title}
          searchLabel={t('common.search')}
          options={options}
          selectedValues={value ? [value] : []}
          onSelect={([selectedValue]) => selectedValue && onChange(selectedValue)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
