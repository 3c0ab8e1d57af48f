import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { ImportFlow } from './ImportFlow';
import { useServices } from '../../services/ServicesContext';
import type { PickedDocument } from '../../services/types';

type Props = StaticScreenProps<{ file: PickedDocument }>;

export function ImportReviewScreen({
  route: {
    params: { file },
  },
}: Props): ReactNode {
  const { documents } = useServices();
  useEffect(() => () => documents.deleteDocument(file), [documents, file]);

  // Another file starts without the answers and the preview of the previous one.
  return <ImportFlow key={file.uri} file={file} />;
}
