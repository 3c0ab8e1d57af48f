import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { getRegionName } from '../../domain/regions';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';

export function GettingStartedLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { region } = useAppSelector(selectUser);

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="document-text-outline" tone="watering" />}
        title={t('home.import.title')}
        subtitle={t('home.import.subtitle')}
        onPress={() => navigation.navigate('Import')}
      />
      {region && (
        <ListRow
          leading={<IconTile icon="chatbubbles-outline" tone="primary" />}
          title={t('home.community.title', { region: getRegionName(region, language) })}
          subtitle={t('home.community.subtitle')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Community' })}
        />
      )}
    </RowGroup>
  );
}
