import { usePreventRemove } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { importApi } from './importApi';
import { ImportDone } from './result/ImportDone';
import { ImportProgress } from './result/ImportProgress';
import { ImportPreview } from './review/ImportPreview';
import { PlaceholderFooter } from './review/PlaceholderFooter';
import { PreviewFooter } from './review/PreviewFooter';
import { PreviewPlaceholder } from './review/PreviewPlaceholder';
import { useImportRun } from './useImportRun';
import { FormScreen } from '../../components/form/FormScreen';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { mergeAnswers, type ImportAnswers } from '../../domain/importAnswers';
import { useShowToast } from '../../hooks/useShowToast';
import type { PickedDocument } from '../../services/types';

type Props = { file: PickedDocument };

export function ImportFlow({ file }: Props): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const [sentAnswers, setSentAnswers] = useState(answers);
  const [scrollRequestCount, setScrollRequestCount] = useState(0);
  const { run, startImport } = useImportRun();
  const isReviewing = run.stage === 'review';

  const preview = importApi.usePreviewImportQuery(
    { file, answers: sentAnswers },
    { refetchOnFocus: false, refetchOnReconnect: isReviewing },
  );
  // Each preview uploads the file, so the answers given during one are sent together after it.
  if (!preview.isFetching && sentAnswers !== answers) setSentAnswers(answers);
  const previewError = preview.isFetching ? undefined : preview.error;

  const { discardDialog } = useDiscardGuard(isReviewing && !isEmpty(answers));
  usePreventRemove(run.stage === 'upload', () =>
    showToast({ message: t('imports.progress.cannotStop') }),
  );

  const header = (
    <StackHeader
      title={t(isReviewing ? 'imports.review.title' : 'imports.start.title')}
      dismissAction="close"
    />
  );

  if (run.stage === 'review') {
    const footer = preview.data ? (
      <PreviewFooter
        result={preview.data}
        isUpdating={preview.isFetching}
        previewError={previewError}
        importError={run.error}
        onRetry={preview.refetch}
        onShowQuestion={() => setScrollRequestCount(scrollRequestCount + 1)}
        onConfirm={() => void startImport({ file, answers: sentAnswers })}
      />
    ) : (
      <PlaceholderFooter error={previewError} onRetry={preview.refetch} />
    );
    return (
      <FormScreen header={header} footer={footer} submitCount={scrollRequestCount}>
        {preview.data ? (
          <ImportPreview
            fileName={file.name}
            result={preview.data}
            answers={answers}
            onAnswer={(change) => setAnswers((current) => mergeAnswers(current, change))}
          />
        ) : (
          <PreviewPlaceholder fileName={file.name} error={previewError} />
        )}
        {discardDialog}
      </FormScreen>
    );
  }

  return (
    <Screen>
      {header}
      {(run.stage === 'upload' || run.stage === 'pull') && (
        <ImportProgress fileName={file.name} run={run} />
      )}
      {run.stage === 'done' && (
        <ImportDone fileName={file.name} result={run.result} isPulled={run.isPulled} />
      )}
    </Screen>
  );
}
