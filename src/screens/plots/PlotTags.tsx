import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingTag } from '../../components/PendingTag';
import { Tag } from '../../components/Tag';
import { useAppSelector } from '../../store/hooks';
import { selectDefaultPlot } from '../../store/recordSelectors';

type Props = { plotId: string };

export function PlotTags({ plotId }: Props): ReactNode {
  const { t } = useTranslation();
  const isDefault = useAppSelector((state) => selectDefaultPlot(state)?.id === plotId);
  return (
    <>
      {isDefault && <Tag tone="primary" icon="star" label={t('plots.default')} />}
      <PendingTag recordId={plotId} />
    </>
  );
}
