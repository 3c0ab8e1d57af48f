import { memo, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { RowDetails } from '../../../components/form/RowDetails';
import { SwitchRow } from '../../../components/SwitchRow';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../store/hooks';
import { selectPlotsById } from '../../../store/recordSelectors';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl };

const PUBLIC_POSITION_PRECISION_KM = 1;

export const ShareRow = memo(function ShareRow({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const distance = useFormat().formatMeasure(PUBLIC_POSITION_PRECISION_KM, 'km', 1);
  const { field } = useController({ control, name: 'shared' });
  const plotIds = useWatch({ control, name: 'plotIds' });
  const plotName = useAppSelector((state) => selectPlotsById(state)[plotIds[0] ?? '']?.name);
  const [hasToggled, setHasToggled] = useState(false);

  function changeShared(shared: boolean): void {
    setHasToggled(true);
    field.onChange(shared);
  }

  return (
    <>
      <SwitchRow
        icon="people-outline"
        title={t('activityForm.share.title')}
        subtitle={t('activityForm.share.hint')}
        value={field.value}
        onChange={changeShared}
      />
      {field.value && (
        <RowDetails scrollsIntoView={hasToggled}>
          <Banner
            tone="primary"
            icon="eye-outline"
            message={t('activityForm.share.disclosure', { distance })}
          />
          {plotIds.length > 1 && (
            <Banner
              tone="warning"
              icon="pie-chart-outline"
              message={t('activityForm.share.firstPlotOnly', { plotName })}
            />
          )}
        </RowDetails>
      )}
    </>
  );
});
