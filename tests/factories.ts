import { randomUUID } from 'node:crypto';

import type { Crop, Region, UserResponse } from '../src/api/generated';
import type { Activity, Plot, Task } from '../src/domain/records';

export const BRITTANY: Region = {
  code: 'FR-BRE',
  name: 'Bretagne',
  nameEn: 'Brittany',
  nameFr: 'Bretagne',
  countryEn: 'France',
  countryFr: 'France',
  lat: 48.2,
  lng: -2.9,
};

export function buildUser(fields: Partial<UserResponse> = {}): UserResponse {
  return {
    id: randomUUID(),
    email: 'grower@example.com',
    hasPassword: true,
    displayName: 'Hillside Garden',
    skillLevel: 'amateur',
    regionCode: BRITTANY.code,
    region: BRITTANY,
    cropTypes: ['tomato'],
    homeLat: null,
    homeLng: null,
    timeZone: 'Europe/Paris',
    language: 'en',
    unitSystem: 'metric',
    peerComparisonOptIn: true,
    siret: null,
    isOrganic: false,
    isModerator: false,
    createdAt: '2026-01-01T00:00:00Z',
    deletionRequestedAt: null,
    ...fields,
  };
}

export function buildPlot(fields: Partial<Plot> = {}): Plot {
  return {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    name: 'Kitchen garden',
    kind: 'vegetable_garden',
    areaM2: 100,
    centroid: { lat: 48.1, lng: -1.7 },
    polygon: null,
    isLocationDefaulted: false,
    crops: ['tomato'],
    cropAreas: [],
    covered: false,
    archived: false,
    madeDefaultAt: null,
    ...fields,
  };
}

export function buildActivity(plot: Pick<Plot, 'id'>, fields: Partial<Activity> = {}): Activity {
  return {
    id: randomUUID(),
    plotId: plot.id,
    crop: 'tomato',
    variety: null,
    type: 'harvest',
    at: new Date().toISOString(),
    quantity: 4.2,
    unit: 'kg',
    itemCount: null,
    laborMin: 0,
    costs: [],
    product: null,
    isCompost: false,
    treatment: null,
    salePricePerKgEur: null,
    note: '',
    photoUrls: [],
    shared: false,
    lat: null,
    lng: null,
    ...fields,
  };
}

export function buildTask(fields: Partial<Task> = {}): Task {
  return {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    title: 'Tie up tomatoes',
    plotId: null,
    dueDate: '2026-07-14',
    estMin: 30,
    status: 'open',
    activityType: null,
    crop: null,
    note: '',
    repeatEveryDays: null,
    activityId: null,
    ...fields,
  };
}

function buildCrop(id: string, nameEn: string, nameFr: string, fields: Partial<Crop> = {}): Crop {
  return {
    id,
    nameEn,
    nameFr,
    pluralEn: `${nameEn}s`,
    pluralFr: `${nameFr}s`,
    synonymsEn: [],
    synonymsFr: [],
    category: 'vegetable',
    family: 'Asteraceae',
    isPerennial: false,
    eppoCode: null,
    plantingMonthsOutdoor: [],
    harvestMonths: [],
    daysToFirstHarvest: null,
    frostTolerance: 'hardy',
    yieldKgM2: null,
    priceEurKg: 3,
    shopCo2eKgPerKg: null,
    ...fields,
  };
}

export const CROPS = [
  buildCrop('tomato', 'Tomato', 'Tomate', {
    pluralEn: 'Tomatoes',
    family: 'Solanaceae',
    daysToFirstHarvest: 91,
    frostTolerance: 'tender',
  }),
  buildCrop('potato', 'Potato', 'Pomme de terre', { pluralEn: 'Potatoes', family: 'Solanaceae' }),
  buildCrop('carrot', 'Carrot', 'Carotte', { family: 'Apiaceae', daysToFirstHarvest: 105 }),
  buildCrop('courgette', 'Courgette', 'Courgette', {
    nameEnUs: 'Zucchini',
    pluralEnUs: 'Zucchini',
    synonymsEn: ['zucchini'],
    family: 'Cucurbitaceae',
  }),
  buildCrop('lambs_lettuce', "Lamb's lettuce", 'Mâche', { family: 'Caprifoliaceae' }),
  buildCrop('escarole', 'Escarole', 'Scarole', { synonymsEn: ['endive'] }),
  buildCrop('witloof_chicory', 'Witloof chicory', 'Endive'),
];
