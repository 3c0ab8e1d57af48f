import union from 'lodash/union';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useAppSelector } from '../../store/hooks';
import { selectOwnCropIds } from '../../store/recordSelectors';
import { CropImage } from '../art/CropImage';
import { ListRow } from '../ListRow';
import { OptionSheet, type SelectionProps } from './OptionSheet';

type Props = SelectionProps & {
  /** Restricts the choice. Otherwise: the grower's crops, the catalog, and any new name. */
  cropIds?: string[];
};

export function CropSheet({ cropIds, ...selectionProps }: Props): ReactNode {
  const { t } = useTranslation();
  const catalog = useCropCatalog();
  const ownCropIds = useAppSelector(selectOwnCropIds);
  const [pinnedCropIds, setPinnedCropIds] = useState(selectionProps.selectedValues);

  const options = useMemo(
    () =>
      (cropIds ?? union(pinnedCropIds, ownCropIds, catalog.listCropIds())).map((cropId) => ({
        value: cropId,
        label: catalog.getCropName(cropId),
        image: <CropImage cropId={cropId} size={28} />,
        searchTerms: catalog.getSearchTerms(cropId),
      })),
    [cropIds, pinnedCropIds, ownCropIds, catalog],
  );

  function renderCreateRow(name: string, selectValue: (value: string) => void): ReactElement {
    return (
      <ListRow
        icon="add-circle-outline"
        title={t('common.cropPicker.addCustom', { name })}
        titleColor="primary"
        trailing={null}
        onPress={() => {
          setPinnedCropIds([name, ...pinnedCropIds]);
          selectValue(name);
        }}
      />
    );
  }

  return (
    <OptionSheet
      {...selectionProps}
      options={options}
      searchLabel={t('common.cropPicker.search')}
      renderCreateRow={cropIds ? undefined : renderCreateRow}
    />
  );
}
