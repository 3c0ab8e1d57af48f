import isEmpty from 'lodash/isEmpty';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { importApi } from './importApi';
import { ImportDone } from './result/ImportDone';
import { ImportProgress } from './result/ImportProgress';
import { ImportPreview } from './review/ImportPreview';
import { PreviewFooter } from './review/PreviewFooter';
import { PreviewPlaceholder } from './review/PreviewPlaceholder';
import { useImportRun } from './useImportRun';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { mergeAnswers, type ImportAnswers } from '../../domain/importAnswers';
import type { PickedDocument } from '../../services/types';

type Props = { file: PickedDocument };

export function ImportFlow({ file }: Props): ReactNode {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const { run, startImport } = useImportRun();
  const isReviewing = run.stage === 'review';
  const preview = importApi.usePreviewImportQuery(
    { file, answers },
    { refetchOnFocus: false, refetchOnReconnect: isReviewing },
  );
  const { discardDialog } = useDiscardGuard(
    (isReviewing || run.stage === 'upload') && !isEmpty(answers),
  );
  const previewError = preview.isFetching ? undefined : preview.error;

  function renderContent(): ReactNode {
    if (run.stage === 'done')
      return <ImportDone fileName={file.name} result={run.result} isPulled={run.isPulled} />;
    if (run.stage !== 'review') return <ImportProgress fileName={file.name} run={run} />;
    if (!preview.data)
      return (
        <PreviewPlaceholder fileName={file.name} error={previewError} onRetry={preview.refetch} />
      );
    return (
      <>
        <ImportPreview
          fileName={file.name}
          result={preview.data}
          answers={answers}
          onAnswer={(change) => setAnswers((current) => mergeAnswers(current, change))}
        />
        <PreviewFooter
          result={preview.data}
          isUpdating={preview.isFetching}
          previewError={previewError}
          importError={run.error}
          onRetry={preview.refetch}
          onConfirm={() => void startImport({ file, answers })}
        />
      </>
    );
  }

  return (
    <Screen>
      <StackHeader
        title={t(isReviewing ? 'imports.review.title' : 'imports.start.title')}
        dismissAction="close"
      />
      {renderContent()}
      {discardDialog}
    </Screen>
  );
}
