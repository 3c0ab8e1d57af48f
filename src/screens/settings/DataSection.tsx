import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SettingIcon } from '../../components/SettingIcon';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('settings.data')}>
      <RowGroup>
        <ListRow
          leading={<SettingIcon icon="clipboard-outline" tone="treatment" />}
          title={t('treatments.register.title')}
          onPress={() => navigation.navigate('TreatmentRegister')}
        />
        <ListRow
          leading={<SettingIcon icon="grid-outline" tone="success" />}
          title={t('settings.importSpreadsheet')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          leading={<SettingIcon icon="download-outline" tone="watering" />}
          title={t('account.export.title')}
          onPress={() => navigation.navigate('ExportAccount')}
        />
        <ListRow
          leading={<SettingIcon icon="trash-outline" tone="error" />}
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}
