import type { ReactNode } from 'react';

import { normalizeName, searchItems } from '../../domain/text';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

type Props = {
  suggestions: string[];
  /** The field's text, which narrows the suggestions. */
  text: string;
  onSelect: (suggestion: string) => void;
};

const MAX_CHIP_COUNT = 12;

/** Completions for a text field. Hidden once `text` is one of them. */
export function SuggestionChips({ suggestions, text, onSelect }: Props): ReactNode {
  const matches = searchItems(suggestions, text, (suggestion) => [normalizeName(suggestion)]);
  if (matches.length === 0 || matches.includes(text)) return null;

  return (
    <ChipRow>
      {matches.slice(0, MAX_CHIP_COUNT).map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </ChipRow>
  );
}
