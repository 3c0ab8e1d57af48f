import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PracticeRow } from './PracticeRow';
import type { PracticeComparison } from '../../../api/generated';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useCollapsedList } from '../../../components/useCollapsedList';
import { useCropCatalog } from '../../../hooks/useCropCatalog';
import { PracticeCard } from '../insights/PracticeCard';

type Props = { comparisons: PracticeComparison[] };

const COLLAPSED_COUNT = 3;

export function PracticeSection({ comparisons }: Props): ReactNode {
  const { t } = useTranslation();
  const { getCropName } = useCropCatalog();
  const [openCrop, setOpenCrop] = useState<string>();
  const { visibleItems, toggleButton } = useCollapsedList(comparisons, COLLAPSED_COUNT);
  const openComparison = comparisons.find(({ crop }) => crop === openCrop);
  if (comparisons.length === 0) return null;

  return (
    <Section title={t('analytics.practices.title')}>
      <RowGroup>
        {visibleItems.map((comparison) => (
          <PracticeRow
            key={comparison.crop}
            comparison={comparison}
            onPress={() => setOpenCrop(comparison.crop)}
          />
        ))}
        {toggleButton}
      </RowGroup>
      {openComparison && (
        <Sheet title={getCropName(openComparison.crop)} onClose={() => setOpenCrop(undefined)}>
          <PracticeCard comparison={openComparison} />
        </Sheet>
      )}
    </Section>
  );
}
