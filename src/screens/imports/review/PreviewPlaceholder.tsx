import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import CloudImage from '../../../../assets/illustrations/cloud.svg';
import MagnifierImage from '../../../../assets/illustrations/magnifier.svg';
import WarningImage from '../../../../assets/illustrations/warning.svg';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { StateMessage } from '../../../components/StateMessage';
import { useFormat } from '../../../hooks/useFormat';
import { describeImportError, findFileErrorCode, type ImportError } from '../describeImportError';

type Props = { fileName: string; error?: ImportError };

/** Stands in for the first preview while it loads, and when it fails. */
export function PreviewPlaceholder({ fileName, error }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormat();

  if (!error) {
    return (
      <>
        <StateMessage
          illustration={MagnifierImage}
          title={t('imports.review.reading')}
          message={fileName}
        />
        <SkeletonRows rowCount={3} />
      </>
    );
  }

  const fileErrorCode = findFileErrorCode(error);
  return (
    <StateMessage
      illustration={fileErrorCode ? WarningImage : CloudImage}
      title={t(
        fileErrorCode ? `imports.fileErrors.${fileErrorCode}.title` : 'imports.review.sendFailed',
      )}
      message={describeImportError(t, formats, error)}
    />
  );
}
