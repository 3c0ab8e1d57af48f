import type {
  AnalyticsResponse,
  CropAnalyticsResponse,
  CropFigures,
  MissingReasons,
  SeasonYield,
} from '../src/api/generated';

const NO_MISSING_REASONS: MissingReasons = {
  areaM2: null,
  yieldKgPerM2: null,
  costPerKgEur: null,
  revenueEur: null,
  marginEur: null,
  marginPerM2Eur: null,
  savingsEur: null,
  waterLPerM2: null,
  waterSavedL: null,
  co2eKg: null,
  co2SavedKg: null,
};

/** 10 kg of tomatoes on 100 m², for €20 and 1,000 L. */
export function buildFigures(
  fields: Partial<CropFigures> = {},
  missingReasons: Partial<MissingReasons> = {},
): CropFigures {
  return {
    crop: 'tomato',
    harvestKg: 10,
    areaM2: 100,
    isAreaApproximate: false,
    yieldKgPerM2: 0.1,
    costEur: 20,
    hasCosts: true,
    costPerKgEur: 2,
    revenueEur: 30,
    isRevenueEstimate: true,
    marginEur: 10,
    marginPerM2Eur: 0.1,
    savingsEur: 10,
    isAboveBaseline: false,
    waterL: 1000,
    waterAreaM2: 100,
    waterLPerM2: 10,
    waterSavedL: 500,
    co2eKg: 0,
    co2SavedKg: 7.5,
    laborMin: 0,
    operands: {
      revenue: {
        lines: [{ source: 'reference_price', harvestKg: 10, pricePerKgEur: 3, revenueEur: 30 }],
        excludedHarvestKg: 0,
      },
      savings: {
        countedHarvestKg: 10,
        excludedHarvestKg: 0,
        baselineCostPerKgEur: 3,
        baselineCostEur: 30,
        signedSavingsEur: 10,
        isBaselineEstimate: true,
      },
      water: {
        wateredAreaM2: 100,
        baselineWaterLPerM2: 15,
        baselineWaterL: 1500,
        isBaselineEstimate: true,
      },
      co2: {
        fertilizerKg: 0,
        fertilizerCo2eKg: 0,
        treatmentKg: 0,
        treatmentCo2eKg: 0,
        hasExcludedCompost: true,
        hasUnmeasuredInputs: false,
        countedHarvestKg: 10,
        excludedHarvestKg: 0,
        shopCo2eKgPerKg: 0.75,
        shopCo2eKg: 7.5,
      },
    },
    missingReasons: { ...NO_MISSING_REASONS, ...missingReasons },
    ...fields,
  };
}

export function buildSeasonYield(season: number, yieldKgPerM2: number): SeasonYield {
  return {
    season,
    isFinished: true,
    harvestKg: yieldKgPerM2 * 100,
    areaM2: 100,
    isAreaApproximate: false,
    yieldKgPerM2,
  };
}

function buildMonth(month: string, harvestKg: number) {
  return {
    month,
    harvestKg,
    areaM2: 100,
    yieldKgPerM2: harvestKg / 100,
    costEur: 10,
    costPerKgEur: 10 / harvestKg,
    revenueEur: harvestKg * 3,
    savingsEur: null,
    isAboveBaseline: false,
    waterL: 500,
    waterLPerM2: 5,
    waterSavedL: 1000,
    co2eKg: 0,
    laborMin: 0,
  };
}

const PERIOD_FIELDS = {
  period: {
    season: null,
    fromDate: '2025-08-01',
    toDate: '2026-07-31',
    currentSeason: 2026,
    seasonStartMonth: 1,
  },
  constants: {
    fertilizerCo2eKgPerKg: 4.5,
    treatmentCo2eKgPerKg: 10,
    defaultWeeklyWaterLPerM2: 15,
    minPeerCount: 5,
    recommendationThresholdPercent: 20,
  },
  months: [buildMonth('2026-06', 2.5), buildMonth('2026-07', 7.5)],
  costsByLabel: [{ label: 'Seedlings', costEur: 20, sharePercent: 100 }],
  laborByType: [],
  waterByPlot: [],
  areaByPlot: [],
  recommendations: [],
};

export function buildAnalytics(fields: Partial<AnalyticsResponse> = {}): AnalyticsResponse {
  const ranking = { byMargin: [], byMarginPerM2: [] };
  return {
    ...PERIOD_FIELDS,
    isEmpty: false,
    remainingActivityCount: 0,
    seasons: [2026, 2025],
    totals: buildFigures(),
    crops: [buildFigures()],
    practices: { crops: ranking, plots: ranking, varieties: ranking, plotComparisons: [] },
    ...fields,
  };
}

export function buildCropAnalytics(
  fields: Partial<CropAnalyticsResponse> = {},
): CropAnalyticsResponse {
  return {
    ...PERIOD_FIELDS,
    crop: 'tomato',
    figures: buildFigures(),
    baseline: {
      ownerId: 'user-id',
      crop: 'tomato',
      conventionalCostPerKgEur: 3,
      conventionalWaterLPerM2: null,
      isCostDefault: true,
      isWaterDefault: true,
      defaultCostPerKgEur: 3,
      defaultWeeklyWaterLPerM2: 15,
    },
    comparison: {
      status: 'too_few_peers',
      medianYieldKgPerM2: null,
      medianCostPerKgEur: null,
      medianWaterLPerM2: null,
      metrics: [],
    },
    areaSeasons: [],
    seasonYields: [],
    yieldChange: null,
    prediction: {
      status: 'not_enough_data',
      season: null,
      yieldKgPerM2: null,
      slopeKgPerM2: null,
      isFallingTrend: false,
      isProvisional: false,
      isAreaApproximate: false,
      points: [],
    },
    plotComparison: null,
    seasonComparison: null,
    ...fields,
  };
}
