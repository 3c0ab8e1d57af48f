import { useLocales } from 'expo-localization';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Region } from '../../api/generated';
import {
  getCountryName,
  getRegionName,
  listRegionSearchTerms,
  sortRegions,
} from '../../domain/regions';
import { useLanguage } from '../../hooks/useLanguage';
import { OptionSheet } from '../pickers/OptionSheet';

type Props = {
  regions: Region[];
  selectedRegion: Region | null;
  onSelect: (region: Region) => void;
  onClose: () => void;
};

export function RegionSheet({ regions, selectedRegion, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const deviceCountryCode = useLocales()[0].regionCode;

  const options = useMemo(
    () =>
      sortRegions(regions, language, deviceCountryCode).map((region) => ({
        value: region.code,
        label: getRegionName(region, language),
        description: getCountryName(region, language),
        searchTerms: listRegionSearchTerms(region, language),
      })),
    [regions, language, deviceCountryCode],
  );

  function selectRegion([regionCode]: string[]): void {
    const region = regions.find(({ code }) => code === regionCode);
    if (region) onSelect(region);
  }

  return (
    <OptionSheet
      title={t('onboarding.profile.region')}
      searchLabel={t('onboarding.profile.searchRegions')}
      options={options}
      selectedValues={selectedRegion ? [selectedRegion.code] : []}
      onSelect={selectRegion}
      onClose={onClose}
    />
  );
}
