import { memo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { CountField } from './CountField';
import { CropField } from './CropField';
import { PlotField } from './PlotField';
import { ProductField } from './ProductField';
import { QuantityField } from './QuantityField';
import { RainHint } from './RainHint';
import { RotationHint } from './RotationHint';
import { TreatmentDetails } from './TreatmentDetails';
import { TypeGrid } from '../../../components/activity/TypeGrid';
import { HarvestRestrictionBanner } from '../../../components/plots/HarvestRestrictionBanner';
import { getActivityRules } from '../../../domain/activityRules';
import type { HarvestRestriction } from '../../../domain/harvestRestrictions';
import type { Activity } from '../../../domain/records';
import { hasTreatmentDetails } from '../treatmentValues';
import type { ActivityFormState } from '../useActivityForm';

type Props = {
  activityForm: ActivityFormState;
  stored?: Activity;
  restriction?: HarvestRestriction;
  focusQuantity: boolean;
  showTreatmentDetails: boolean;
};

/** The fields above the optional rows: what was done, where, and how much. */
export const MainFields = memo(function MainFields({
  activityForm,
  stored,
  restriction,
  focusQuantity,
  showTreatmentDetails,
}: Props): ReactNode {
  const { form, history, changeSelection, changeProduct, toggleCountMode } = activityForm;
  const { control } = form;
  const [type, isCounted] = useWatch({ control, name: ['type', 'isCounted'] });
  const rules = getActivityRules(type, stored);
  // The chips keep their positions during a series of entries.
  const [initialHistory] = useState(history);

  return (
    <>
      <TypeGrid value={type} onChange={(value) => changeSelection({ type: value })} />
      <PlotField
        control={control}
        history={initialHistory}
        allowsMultiple={!stored && !rules.requiresCrop}
        onChange={(plotIds) => changeSelection({ plotIds })}
      />
      <CropField
        control={control}
        history={initialHistory}
        allowsWholePlot={!rules.requiresCrop}
        onChange={(cropId) => changeSelection({ crop: cropId })}
      />
      {type === 'sowing' && <RotationHint control={control} history={history} />}
      {restriction && <HarvestRestrictionBanner restriction={restriction} />}
      {rules.hasProduct && (
        <ProductField control={control} history={history} onChange={changeProduct} />
      )}
      {isCounted ? (
        <CountField control={control} autoFocus={focusQuantity} onToggleMode={toggleCountMode} />
      ) : (
        rules.units.length > 0 && (
          <QuantityField
            control={control}
            rules={rules}
            autoFocus={focusQuantity}
            onToggleMode={toggleCountMode}
          />
        )
      )}
      {type === 'watering' && !stored && <RainHint control={control} />}
      {hasTreatmentDetails(type, stored) && (
        <TreatmentDetails
          control={control}
          history={history}
          isInitiallyExpanded={showTreatmentDetails}
        />
      )}
    </>
  );
});
