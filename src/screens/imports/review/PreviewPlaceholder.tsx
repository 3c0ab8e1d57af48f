import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import CloudImage from '../../../../assets/illustrations/cloud.svg';
import MagnifierImage from '../../../../assets/illustrations/magnifier.svg';
import WarningImage from '../../../../assets/illustrations/warning.svg';
import { ScrollContent } from '../../../components/ScrollContent';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { StateMessage } from '../../../components/StateMessage';
import { useFormat } from '../../../hooks/useFormat';
import { describeImportError, findFileErrorCode, type ImportError } from '../describeImportError';
import { useSpreadsheetPicker } from '../useSpreadsheetPicker';

type Props = { fileName: string; error?: ImportError; onRetry: () => void };

/** Stands in for the first preview while it loads, and when it fails. */
export function PreviewPlaceholder({ fileName, error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormat();
  const pickSpreadsheet = useSpreadsheetPicker();

  if (!error) {
    return (
      <ScrollContent>
        <StateMessage
          illustration={MagnifierImage}
          title={t('imports.review.reading')}
          message={fileName}
        />
        <SkeletonRows rowCount={3} />
      </ScrollContent>
    );
  }

  const fileErrorCode = findFileErrorCode(error);
  return (
    <ScrollContent>
      <StateMessage
        illustration={fileErrorCode ? WarningImage : CloudImage}
        title={t(
          fileErrorCode ? `imports.fileErrors.${fileErrorCode}.title` : 'imports.review.sendFailed',
        )}
        message={describeImportError(t, formats, error)}
        action={
          fileErrorCode
            ? { label: t('imports.chooseAnotherFile'), onPress: () => void pickSpreadsheet() }
            : { label: t('common.retry'), onPress: onRetry }
        }
      />
    </ScrollContent>
  );
}
