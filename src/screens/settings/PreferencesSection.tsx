import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from './ChoiceRow';
import { useUserSetting } from './useUserSetting';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SettingIcon } from '../../components/SettingIcon';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged, selectPreferences } from '../../store/preferencesSlice';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
const LANGUAGES = ['system', 'en', 'fr'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const preferences = useAppSelector(selectPreferences);
  const [unitSystem, saveUnitSystem] = useUserSetting('unitSystem');

  return (
    <Section title={t('settings.preferences')}>
      <RowGroup>
        <ChoiceRow
          leading={<SettingIcon icon="scale-outline" tone="fertilizing" />}
          title={t('settings.units.title')}
          options={UNIT_SYSTEMS.map((value) => ({
            value,
            label: t(`settings.units.${value}`),
            description: t(`settings.units.examples.${value}`),
          }))}
          value={unitSystem}
          onChange={saveUnitSystem}
        />
        <ChoiceRow
          leading={<SettingIcon icon="language-outline" tone="watering" />}
          title={t('settings.language.title')}
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
          value={preferences.language}
          onChange={(language) => dispatch(preferencesChanged({ language }))}
        />
        <ChoiceRow
          leading={<SettingIcon icon="contrast-outline" tone="treatment" />}
          title={t('settings.theme.title')}
          options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => dispatch(preferencesChanged({ theme }))}
        />
        <ListRow
          leading={<SettingIcon icon="notifications-outline" tone="harvest" />}
          title={t('settings.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </RowGroup>
    </Section>
  );
}
