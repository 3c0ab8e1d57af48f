import { useState, type ReactElement, type ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { LegalSheet, type LegalDocument } from '../../components/LegalSheet';

export function LegalConsent(): ReactNode {
  const { t } = useTranslation();
  const [openDocument, setOpenDocument] = useState<LegalDocument>();

  function renderLink(name: LegalDocument): ReactElement {
    return (
      <AppText
        role="link"
        variant="caption"
        color="secondary"
        onPress={() => setOpenDocument(name)}
        style={styles.link}
      />
    );
  }

  return (
    <>
      <AppText variant="caption" color="muted" align="center">
        <Trans
          t={t}
          i18nKey="onboarding.welcome.consent"
          components={{ terms: renderLink('terms'), privacy: renderLink('privacy') }}
        />
      </AppText>
      {openDocument && (
        <LegalSheet name={openDocument} onClose={() => setOpenDocument(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
