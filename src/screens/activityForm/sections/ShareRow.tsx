import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../components/SwitchRow';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl };

export function ShareRow({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'shared' });
  return (
    <SwitchRow
      icon="people-outline"
      title={t('activityForm.share.title')}
      subtitle={t(`activityForm.share.${field.value ? 'enabledHint' : 'disabledHint'}`)}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
