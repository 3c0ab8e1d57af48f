import { FlashList } from '@shopify/flash-list';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MagnifierImage from '../../../assets/illustrations/magnifier.svg';
import { normalizeName, searchItems } from '../../domain/text';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { SearchBox } from '../form/SearchBox';
import { getDrawDistance } from '../getDrawDistance';
import { Sheet } from '../Sheet';
import { StateMessage } from '../StateMessage';
import { OptionRow, type Option } from './OptionRow';

export type SelectionProps<Value extends string = string> = {
  title: string;
  selectedValues: Value[];
  /** A multiple selection stays a draft until it is applied. A single one applies at once. */
  isMultiple?: boolean;
  /** In a multiple selection, replaces "Clear" until every search match is selected. */
  selectAllLabel?: string;
  onSelect: (values: Value[]) => void;
  onClose: () => void;
};

type Props<Value extends string> = SelectionProps<Value> & {
  options: Option<Value>[];
  /** Adds a search box when the list is long, or when renderCreateRow is given. */
  searchLabel?: string;
  /** Renders a last row that makes an option from a query that names none. */
  renderCreateRow?: (query: string, selectValue: (value: Value) => void) => ReactElement;
};

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
const MIN_VISIBLE_ROW_COUNT = 4;

function getSearchTerms(option: Option): string[] {
  return option.searchTerms ?? [normalizeName(option.label)];
}

/** Returns the index of the row above the selection, unless the selection is among the first rows. */
function findScrollIndex(options: Option[], [selectedValue]: string[]): number | undefined {
  const selectedIndex = options.findIndex(({ value }) => value === selectedValue);
  return selectedIndex < MIN_VISIBLE_ROW_COUNT ? undefined : selectedIndex - 1;
}

export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValues,
  isMultiple = false,
  selectAllLabel,
  searchLabel,
  renderCreateRow,
  onSelect,
  onClose,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [draft, setDraft] = useState(selectedValues);
  const [isScrolled, setIsScrolled] = useState(false);
  const matches = useMemo(() => searchItems(options, query, getSearchTerms), [options, query]);

  function applyValues(values: Value[]): void {
    onClose();
    onSelect(values);
  }

  function selectValue(value: Value): void {
    if (isMultiple) setDraft(xor(draft, [value]));
    else applyValues([value]);
  }

  function renderOption(option: Option<Value>): ReactElement {
    return (
      <OptionRow
        option={option}
        isMultiple={isMultiple}
        isSelected={draft.includes(option.value)}
        onPress={() => selectValue(option.value)}
      />
    );
  }

  const draftWithMatches = union(
    draft,
    matches.map((option) => option.value),
  );
  const footer = isMultiple && (
    <ButtonRow>
      {selectAllLabel && draftWithMatches.length > draft.length ? (
        <Button
          label={selectAllLabel}
          variant="secondary"
          onPress={() => setDraft(draftWithMatches)}
        />
      ) : (
        <Button label={t('common.clear')} variant="secondary" onPress={() => setDraft([])} />
      )}
      <Button label={t('common.apply')} onPress={() => applyValues(draft)} />
    </ButtonRow>
  );

  if (!searchLabel || (options.length <= MAX_OPTIONS_WITHOUT_SEARCH && !renderCreateRow)) {
    return (
      <Sheet title={title} layout="rows" footer={footer} onClose={onClose}>
        {options.map((option) => (
          <View key={option.value}>{renderOption(option)}</View>
        ))}
      </Sheet>
    );
  }

  const normalizedQuery = normalizeName(query);
  const isNewName =
    normalizedQuery !== '' &&
    !matches.some((option) => getSearchTerms(option).includes(normalizedQuery));

  return (
    <Sheet title={title} layout="full" footer={footer} onClose={onClose}>
      <View style={styles.search}>
        <SearchBox label={searchLabel} value={query} onChange={setQuery} />
      </View>
      <FlashList
        // A new query starts at the best match, whatever was scrolled to before.
        key={normalizedQuery}
        data={matches}
        initialScrollIndex={
          isMultiple || normalizedQuery ? undefined : findScrollIndex(options, draft)
        }
        extraData={draft}
        drawDistance={getDrawDistance(isScrolled)}
        onScroll={() => setIsScrolled(true)}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          renderCreateRow ? null : (
            <StateMessage illustration={MagnifierImage} title={t('common.noResults', { query })} />
          )
        }
        ListFooterComponent={isNewName ? renderCreateRow?.(query.trim(), selectValue) : null}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
