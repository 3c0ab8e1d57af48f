import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnSection } from './ColumnSection';
import { PreviewRow } from './PreviewRow';
import { TotalsSection } from './TotalsSection';
import type { ImportResult } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Section } from '../../../components/Section';
import { ExpandableGroup } from '../ExpandableGroup';
import { QuestionSections } from '../questions/QuestionSections';
import type { AnswerProps } from '../questions/types';
import { ResultHero } from '../result/ResultHero';
import { RowErrorSection } from '../result/RowErrorSection';

type Props = AnswerProps & { fileName: string; result: ImportResult };

export function ImportPreview({ fileName, result, ...answerProps }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ResultHero fileName={fileName} result={result} />
      {result.questions.some(({ kind }) => kind === 'columns') && (
        <Banner tone="warning" icon="grid-outline" message={t('imports.columns.unrecognized')} />
      )}
      <QuestionSections result={result} {...answerProps} />
      <RowErrorSection result={result} />
      <TotalsSection result={result} />
      <ColumnSection columns={result.columns} {...answerProps} />
      {result.previewRows.length > 0 && (
        <Section title={t('imports.review.previewRows')}>
          <ExpandableGroup minCount={4}>
            {result.previewRows.map((row) => (
              <PreviewRow key={row.row} row={row} />
            ))}
          </ExpandableGroup>
        </Section>
      )}
    </>
  );
}
