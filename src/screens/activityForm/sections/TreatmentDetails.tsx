import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TreatmentFields } from './TreatmentFields';
import { Card } from '../../../components/Card';
import { ExpandableRow } from '../../../components/form/ExpandableRow';
import { RowDetails } from '../../../components/form/RowDetails';
import { ListRow } from '../../../components/ListRow';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl; isAlwaysOpen: boolean };

export function TreatmentDetails({ control, isAlwaysOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const { areaUnit, ...texts } = useWatch({ control, name: 'treatment' });
  const { errors } = useFormState({ control, name: 'treatment' });
  const count = Object.values(texts).filter((text) => text.trim() !== '').length;
  const rowProps = { icon: 'clipboard-outline', title: t('treatments.details') } as const;
  const fields = <TreatmentFields control={control} />;

  return (
    <Card isPadded={false}>
      {isAlwaysOpen ? (
        <>
          <ListRow {...rowProps} subtitle={t('treatments.form.hint')} />
          <RowDetails scrollsIntoView={false}>{fields}</RowDetails>
        </>
      ) : (
        <ExpandableRow
          {...rowProps}
          summary={count > 0 ? t('treatments.form.filledCount', { count }) : t('common.add')}
          hasError={errors.treatment !== undefined}
        >
          {fields}
        </ExpandableRow>
      )}
    </Card>
  );
}
