import { useState, type ReactNode } from 'react';

import { Chip } from '../../../components/Chip';
import type { Option } from '../../../components/pickers/OptionRow';
import { OptionSheet } from '../../../components/pickers/OptionSheet';

type Props = { title: string; options: Option[]; value: string; onChange: (value: string) => void };

export function SelectChip({ title, options, value, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <Chip
        label={selectedOption?.label ?? title}
        aria-label={selectedOption && `${title}, ${selectedOption.label}`}
        image={selectedOption?.image}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValues={[value]}
          onSelect={([selectedValue = value]) => onChange(selectedValue)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
