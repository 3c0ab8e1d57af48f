import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

export type Option<Value extends string = string> = {
  value: Value;
  label: string;
  description?: string;
  image?: ReactNode;
  /** Normalized. Without them, search matches the label. */
  searchTerms?: string[];
};

type Props = { option: Option; isMultiple?: boolean; isSelected: boolean; onPress: () => void };

export function OptionRow({ option, isMultiple = false, isSelected, onPress }: Props): ReactNode {
  const checkboxIcon = isSelected ? 'checkbox' : 'square-outline';
  const radioIcon = isSelected ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <ListRow
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      title={option.label}
      subtitle={option.description}
      numberOfLines={2}
      leading={option.image}
      onPress={onPress}
      trailing={
        <Icon
          name={isMultiple ? checkboxIcon : radioIcon}
          size={24}
          color={isSelected ? 'primary' : 'fieldBorder'}
        />
      }
    />
  );
}
