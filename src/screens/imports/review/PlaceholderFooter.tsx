import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { findFileErrorCode, type ImportError } from '../describeImportError';
import { useSpreadsheetPicker } from '../useSpreadsheetPicker';

type Props = { error?: ImportError; onRetry: () => void };

export function PlaceholderFooter({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const pickSpreadsheet = useSpreadsheetPicker();

  if (!error) return <Button isLoading label={t('common.loading')} onPress={onRetry} />;
  if (!findFileErrorCode(error)) return <Button label={t('common.retry')} onPress={onRetry} />;
  return <Button label={t('imports.chooseAnotherFile')} onPress={() => void pickSpreadsheet()} />;
}
