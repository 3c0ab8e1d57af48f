import { listErrorRanges } from './importErrors';
import { buildRowError } from '../../tests/importFactories';

const firstError = buildRowError({ row: 2, value: 'someday' });

it('merges only the consecutive rows without details', () => {
  expect(listErrorRanges({ firstError, rows: [2, 3, 4, 6] }, [firstError])).toEqual([
    { firstRow: 2, lastRow: 2, value: 'someday' },
    { firstRow: 3, lastRow: 4, value: null },
    { firstRow: 6, lastRow: 6, value: null },
  ]);
});

it("ignores an adjacent table's error in the same row", () => {
  const otherError = buildRowError({ row: 2, code: 'adjacent_table', field: null, value: 'leek' });

  const [range] = listErrorRanges({ firstError, rows: [2] }, [firstError, otherError]);

  expect(range?.value).toBe('someday');
});
