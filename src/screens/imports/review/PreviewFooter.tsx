import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { countRequiredQuestions } from '../../../domain/importAnswers';
import { useFormat } from '../../../hooks/useFormat';
import { describeImportError, type ImportError } from '../describeImportError';
import { useImportFormat } from '../useImportFormat';
import { useSpreadsheetPicker } from '../useSpreadsheetPicker';

type Props = {
  result: ImportResult;
  isUpdating: boolean;
  /** Means that `result` predates the latest answer. */
  previewError?: ImportError;
  importError?: ImportError;
  onRetry: () => void;
  onShowQuestion: () => void;
  onConfirm: () => void;
};

export function PreviewFooter({
  result,
  isUpdating,
  previewError,
  importError,
  onRetry,
  onShowQuestion,
  onConfirm,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormat();
  const { buildPluralValues, formatImportedCount } = useImportFormat();
  const pickSpreadsheet = useSpreadsheetPicker();
  const questionCount = countRequiredQuestions(result.questions);
  const error = previewError ?? (result.importedCount > 0 ? importError : undefined);

  function renderButton(): ReactNode {
    if (isUpdating)
      return <Button isLoading label={t('imports.review.updating')} onPress={onConfirm} />;
    if (previewError) return <Button label={t('common.retry')} onPress={onRetry} />;
    if (questionCount > 0) {
      return (
        <Button
          variant="secondary"
          icon="help-circle-outline"
          disabled={result.questions.every(
            ({ kind, status }) => kind === 'columns' || status !== 'required',
          )}
          label={t('imports.review.questionsLeft', { count: questionCount })}
          onPress={onShowQuestion}
        />
      );
    }
    if (result.importedCount === 0) {
      return (
        <Button
          variant="secondary"
          label={t('imports.chooseAnotherFile')}
          onPress={() => void pickSpreadsheet()}
        />
      );
    }
    return (
      <Button
        label={t('imports.review.confirm', { activities: formatImportedCount(result) })}
        onPress={onConfirm}
      />
    );
  }

  return (
    <>
      {error && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={describeImportError(t, formats, error)}
        />
      )}
      {!error && result.errorCount > 0 && (
        <AppText variant="captionStrong" tone="warning" align="center">
          {t('imports.review.errorCount', buildPluralValues(result.errorCount))}
        </AppText>
      )}
      {renderButton()}
    </>
  );
}
