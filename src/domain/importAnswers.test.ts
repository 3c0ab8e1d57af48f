import { buildColumnChange, mergeAnswers, type ImportAnswers } from './importAnswers';
import type { ImportField } from '../api/generated';

function assignColumn(answers: ImportAnswers, index: number, field: ImportField) {
  const column = { index, header: '', field: null, guessedField: null, samples: [] };
  return mergeAnswers(answers, buildColumnChange(answers, column, field));
}

it('replaces only the weight of the same crop and unit', () => {
  const crateWeight = { crop: 'carrot', unit: 'crate', weightG: 8000 } as const;
  const bunchWeight = { crop: 'carrot', unit: 'bunch', weightG: 500 } as const;

  const answers = mergeAnswers(
    { itemWeights: [crateWeight, { ...bunchWeight, weightG: 50 }] },
    { itemWeights: [bunchWeight] },
  );

  expect(answers.itemWeights).toEqual([bunchWeight, crateWeight]);
});

it('discards the answers about another sheet', () => {
  expect(mergeAnswers({ sheetName: '2024', defaultYear: 2024 }, { sheetName: '2025' })).toEqual({
    sheetName: '2025',
  });
});

it('never assigns one field to two columns', () => {
  const answers = assignColumn(assignColumn({}, 0, 'note'), 1, 'note');

  expect(answers.columns).toEqual([
    { index: 1, field: 'note' },
    { index: 0, field: null },
  ]);
});

it('resets the date order when the date column changes', () => {
  expect(assignColumn({ dateOrder: 'month_first' }, 2, 'date').dateOrder).toBeNull();
});
