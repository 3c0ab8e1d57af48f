import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { useMemo, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AreaField } from '../../../components/form/AreaField';
import { SuggestionChips } from '../../../components/form/SuggestionChips';
import { TextField } from '../../../components/form/TextField';
import type { Activity } from '../../../domain/records';
import { getWholeArea, listProductUses } from '../../../domain/treatments';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppSelector } from '../../../store/hooks';
import { selectPlotsById } from '../../../store/recordSelectors';
import { selectUnitSystem } from '../../../store/sessionSlice';
import { formatTreatedAreaInput } from '../treatmentValues';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl; history: Activity[] };

export function TreatmentFields({ control, history }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const unitSystem = useAppSelector(selectUnitSystem);
  const plotsById = useAppSelector(selectPlotsById);
  const [product, plotIds] = useWatch({ control, name: ['product', 'plotIds'] });
  const productUses = useMemo(() => listProductUses(history, product), [history, product]);
  const fields = {
    authorizationNumber: useController({ control, name: 'treatment.authorizationNumber' }).field,
    target: useController({ control, name: 'treatment.target' }).field,
    area: useController({ control, name: 'treatment.area' }).field,
    areaUnit: useController({ control, name: 'treatment.areaUnit' }).field,
  };

  function fillWholeArea(): void {
    const wholeArea = getWholeArea(compact(plotIds.map((plotId) => plotsById[plotId])));
    const { area, areaUnit } = formatTreatedAreaInput(wholeArea, { language, unitSystem });
    fields.areaUnit.onChange(areaUnit);
    fields.area.onChange(area);
  }

  function renderSuggestions(name: 'authorizationNumber' | 'target'): ReactNode {
    const suggestions = uniq(compact(productUses.map(({ treatment }) => treatment?.[name])));
    return (
      <SuggestionChips
        suggestions={suggestions}
        text={fields[name].value}
        onSelect={fields[name].onChange}
      />
    );
  }

  return (
    <>
      <TextField
        control={control}
        name="treatment.authorizationNumber"
        label={t('treatments.fields.authorizationNumber')}
        placeholder={t('treatments.form.authorizationPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      {renderSuggestions('authorizationNumber')}
      <TextField
        control={control}
        name="treatment.target"
        label={t('treatments.fields.target')}
        placeholder={t('treatments.form.targetPlaceholder')}
        returnKeyType="done"
      />
      {renderSuggestions('target')}
      <AreaField
        control={control}
        name="treatment.area"
        unitName="treatment.areaUnit"
        label={t('treatments.fields.treatedArea')}
        hint={plotIds.length > 1 ? t('treatments.form.areaSplitHint') : undefined}
        action={{ label: t('treatments.form.wholeArea'), onPress: fillWholeArea }}
      />
      <TextField
        control={control}
        name="treatment.growthStage"
        label={t('treatments.fields.growthStage')}
        placeholder={t('treatments.form.growthStagePlaceholder')}
        returnKeyType="done"
      />
      <TextField
        control={control}
        name="treatment.preHarvestIntervalDays"
        label={t('treatments.fields.preHarvestInterval')}
        hint={t('treatments.form.intervalHint')}
        inputMode="numeric"
        suffix={t('treatments.form.days')}
      />
    </>
  );
}
