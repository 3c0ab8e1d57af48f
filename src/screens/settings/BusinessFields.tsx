import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/form/TextField';
import type { ProfileControl } from '../../components/profile/useProfileForm';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';

type Props = { control: ProfileControl };

/** What the treatment register needs from a professional. */
export function BusinessFields({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const skillLevel = useWatch({ control, name: 'skillLevel' });
  const { value, onChange } = useController({ control, name: 'isOrganic' }).field;

  if (skillLevel !== 'pro') return null;
  return (
    <Section title={t('settings.business.title')}>
      <TextField
        control={control}
        name="siret"
        label={t('settings.business.siret')}
        hint={t('settings.business.siretHint')}
        inputMode="numeric"
        autoComplete="off"
      />
      <RowGroup>
        <SwitchRow
          icon="leaf-outline"
          title={t('settings.business.organic')}
          subtitle={t('settings.business.organicHint')}
          value={value}
          onChange={onChange}
        />
      </RowGroup>
    </Section>
  );
}
