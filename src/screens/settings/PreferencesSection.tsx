import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from './ChoiceRow';
import { api, type UnitSystem } from '../../api/generated';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useToast } from '../../hooks/useToast';
import { describeError } from '../../i18n/describeError';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged, selectPreferences } from '../../store/preferencesSlice';
import { selectUnitSystem } from '../../store/sessionSlice';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
const LANGUAGES = ['system', 'en', 'fr'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const preferences = useAppSelector(selectPreferences);
  const savedUnitSystem = useAppSelector(selectUnitSystem);
  const [updateUser, { isLoading, originalArgs }] = api.useUpdateCurrentUserMutation();
  const pendingUnitSystem = isLoading ? originalArgs?.userUpdate.unitSystem : undefined;

  async function saveUnitSystem(unitSystem: UnitSystem): Promise<void> {
    const { error } = await updateUser({ userUpdate: { unitSystem } });
    if (!error) return;
    showToast({
      kind: 'error',
      message: t('common.sync.rejected', { reason: describeError(t, error) }),
    });
  }

  return (
    <Section title={t('settings.preferences')}>
      <RowGroup>
        <ChoiceRow
          icon="scale-outline"
          title={t('settings.units.title')}
          options={UNIT_SYSTEMS.map((value) => ({
            value,
            label: t(`settings.units.${value}`),
            description: t(`settings.units.examples.${value}`),
          }))}
          value={pendingUnitSystem ?? savedUnitSystem}
          onChange={saveUnitSystem}
        />
        <ChoiceRow
          icon="language-outline"
          title={t('settings.language.title')}
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
          value={preferences.language}
          onChange={(language) => dispatch(preferencesChanged({ language }))}
        />
        <ChoiceRow
          icon="contrast-outline"
          title={t('settings.theme.title')}
          options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => dispatch(preferencesChanged({ theme }))}
        />
      </RowGroup>
    </Section>
  );
}
