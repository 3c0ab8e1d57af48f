import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactRow } from './ContactRow';
import { CreditsSection } from './CreditsSection';
import LogoImage from '../../../../assets/brand/logo.svg';
import { version } from '../../../../package.json';
import { LegalSheet, type LegalDocument } from '../../../components/LegalSheet';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SettingIcon } from '../../../components/SettingIcon';
import { StackHeader } from '../../../components/StackHeader';
import { ScreenIntro } from '../ScreenIntro';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const [openDocument, setOpenDocument] = useState<LegalDocument>();

  return (
    <Screen>
      <StackHeader title={t('about.title')} />
      <ScrollContent>
        <ScreenIntro
          image={<LogoImage aria-hidden width={72} height={72} />}
          title={t('onboarding.welcome.appName')}
          description={t('about.version', { version })}
        />
        <RowGroup>
          <ContactRow />
          <ListRow
            leading={<SettingIcon icon="document-text-outline" tone="fertilizing" />}
            title={t('about.terms.title')}
            onPress={() => setOpenDocument('terms')}
          />
          <ListRow
            leading={<SettingIcon icon="lock-closed-outline" tone="maintenance" />}
            title={t('about.privacy.title')}
            onPress={() => setOpenDocument('privacy')}
          />
        </RowGroup>
        <CreditsSection />
      </ScrollContent>
      {openDocument && (
        <LegalSheet name={openDocument} onClose={() => setOpenDocument(undefined)} />
      )}
    </Screen>
  );
}
