import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TreatmentFields } from './TreatmentFields';
import { Card } from '../../../components/Card';
import { ExpandableRow } from '../../../components/form/ExpandableRow';
import type { Activity } from '../../../domain/records';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl; history: Activity[]; isInitiallyExpanded: boolean };

export function TreatmentDetails({ control, history, isInitiallyExpanded }: Props): ReactNode {
  const { t } = useTranslation();
  const { areaUnit, ...texts } = useWatch({ control, name: 'treatment' });
  const { errors } = useFormState({ control, name: 'treatment' });
  const count = Object.values(texts).filter((text) => text.trim() !== '').length;

  return (
    <Card isPadded={false}>
      <ExpandableRow
        icon="clipboard-outline"
        title={t('treatments.details')}
        summary={count > 0 ? t('treatments.form.filledCount', { count }) : t('common.add')}
        hint={t('treatments.form.hint')}
        isInitiallyExpanded={isInitiallyExpanded}
        hasError={errors.treatment !== undefined}
      >
        <TreatmentFields control={control} history={history} />
      </ExpandableRow>
    </Card>
  );
}
