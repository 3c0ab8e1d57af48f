import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CropFigures } from '../../../api/generated';
import { CropImage } from '../../../components/art/CropImage';
import { Banner } from '../../../components/Banner';
import { OptionSheet } from '../../../components/pickers/OptionSheet';
import { useCropCatalog } from '../../../hooks/useCropCatalog';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/sessionSlice';

type Props = { crops: CropFigures[] };

/** Asks for the cost baseline of crops that have none, and of a professional's estimated ones. */
export function BaselinePrompt({ crops }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getCropName } = useCropCatalog();
  const isPro = useAppSelector(selectUser).skillLevel === 'pro';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cropIds = crops
    .filter(
      ({ missingReasons, operands }) =>
        missingReasons.savingsEur === 'no_baseline' ||
        (isPro && operands.savings.isBaselineEstimate),
    )
    .map(({ crop }) => crop);
  if (cropIds.length === 0) return null;

  function openEditor([crop]: string[]): void {
    if (crop) navigation.navigate('Baseline', { crop });
  }

  return (
    <>
      <Banner
        tone="primary"
        icon="scale-outline"
        message={
          isPro
            ? t('analytics.baseline.proPrompt')
            : t('analytics.baseline.missingPrompt', {
                count: cropIds.length,
                crop: cropIds.map(getCropName)[0],
              })
        }
        action={{
          label: t('analytics.baseline.set'),
          onPress: () => (cropIds.length === 1 ? openEditor(cropIds) : setIsSheetOpen(true)),
        }}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('analytics.baseline.set')}
          options={cropIds.map((crop) => ({
            value: crop,
            label: getCropName(crop),
            image: <CropImage cropId={crop} size={28} />,
          }))}
          searchLabel={t('common.cropPicker.search')}
          selectedValues={[]}
          onSelect={openEditor}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
