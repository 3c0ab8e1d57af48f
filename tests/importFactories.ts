import type {
  ImportQuestion,
  ImportResult,
  ImportRowError,
  QuestionKind,
} from '../src/api/generated';

export function buildQuestion(
  kind: QuestionKind,
  fields: Partial<ImportQuestion> = {},
): ImportQuestion {
  return {
    kind,
    status: 'required',
    subject: null,
    unit: null,
    sample: null,
    inferredAnswer: null,
    suggestedCrop: null,
    suggestedVariety: null,
    firstRow: 2,
    rowCount: 2,
    ...fields,
  };
}

export function buildRowError(fields: Partial<ImportRowError> = {}): ImportRowError {
  return {
    row: 2,
    code: 'invalid_date',
    field: 'date',
    column: 'When',
    value: 'someday',
    ...fields,
  };
}

/** By default, two harvests that are ready to import. */
export function buildImportResult(fields: Partial<ImportResult> = {}): ImportResult {
  return {
    id: null,
    importedCount: 2,
    skippedCount: 0,
    pendingCount: 0,
    errorCount: 0,
    errors: [],
    errorGroups: [],
    questions: [],
    sheetNames: [],
    sheetName: null,
    encodingSamples: [],
    columns: [
      { index: 0, header: 'kg', field: 'quantity', guessedField: 'quantity', samples: ['4.2'] },
    ],
    totals: {
      harvestKg: 5.7,
      costEur: 0,
      laborMin: 0,
      firstDate: '2024-08-03',
      lastDate: '2024-08-04',
      types: [{ type: 'harvest', activityCount: 2 }],
      crops: [{ crop: 'tomato', activityCount: 2, harvestKg: 5.7 }],
    },
    previewRows: [],
    newPlotNames: [],
    earnedBadges: [],
    ...fields,
  };
}
