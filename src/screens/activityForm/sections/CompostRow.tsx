import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../components/SwitchRow';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl };

export function CompostRow({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'isCompost' });
  return (
    <SwitchRow
      icon="leaf-outline"
      title={t('activityForm.compost.title')}
      subtitle={t('activityForm.compost.hint')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
