import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../hooks/useShowToast';
import { useServices } from '../../services/ServicesContext';

/** Android's file providers give a CSV file any of these types. The server reads the content. */
const MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/octet-stream',
];

/** The function opens the system's file picker, then the review of the chosen file. */
export function useSpreadsheetPicker(): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { documents } = useServices();
  const isPicking = useRef(false);

  return async function pickSpreadsheet() {
    if (isPicking.current) return;
    isPicking.current = true;
    try {
      const file = await documents.pickDocument(MIME_TYPES);
      if (file) navigation.navigate('ImportReview', { file });
    } catch {
      showToast({ kind: 'error', message: t('imports.pickFailed') });
    } finally {
      isPicking.current = false;
    }
  };
}
