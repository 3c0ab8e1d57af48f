import { useState, type ReactNode } from 'react';

import { ListRow } from '../../components/ListRow';
import type { Option } from '../../components/pickers/OptionRow';
import { OptionSheet } from '../../components/pickers/OptionSheet';

type Props<Value extends string> = {
  leading: ReactNode;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A row that shows a setting's value, and opens a sheet of its options. */
export function ChoiceRow<Value extends string>({
  leading,
  title,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectValue([selectedValue]: Value[]): void {
    if (selectedValue && selectedValue !== value) onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        leading={leading}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValues={[value]}
          onSelect={selectValue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
