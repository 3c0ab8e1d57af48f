import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('settings.data')}>
      <RowGroup>
        <ListRow
          icon="clipboard-outline"
          title={t('treatments.register.title')}
          onPress={() => navigation.navigate('TreatmentRegister')}
        />
        <ListRow
          icon="grid-outline"
          title={t('settings.importSpreadsheet')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="download-outline"
          title={t('account.export.title')}
          onPress={() => navigation.navigate('ExportAccount')}
        />
        <ListRow
          icon="trash-outline"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}
