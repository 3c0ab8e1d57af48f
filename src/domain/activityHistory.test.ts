import {
  listCostLabels,
  listPlotCropIds,
  listProducts,
  listVarieties,
  sortPlotsByRecency,
} from './activityHistory';
import { buildActivity, buildPlot } from '../../tests/factories';

const plot = buildPlot({ crops: ['tomato', 'carrot'] });
const otherPlot = buildPlot();

it('lists a recently used plot first', () => {
  const activities = [buildActivity(otherPlot)];

  expect(sortPlotsByRecency([plot, otherPlot], activities)).toEqual([otherPlot, plot]);
});

it("lists a plot's current crops by recency, then its former crops", () => {
  const activities = [
    buildActivity(otherPlot, { crop: 'leek' }),
    buildActivity(plot, { crop: 'potato' }),
    buildActivity(plot, { crop: 'carrot' }),
  ];

  expect(listPlotCropIds([plot], activities)).toEqual(['carrot', 'tomato', 'potato']);
});

it('lists each variety of a crop once, in its latest spelling', () => {
  const activities = [
    buildActivity(plot, { variety: 'Noire de Crimée' }),
    buildActivity(plot, { variety: 'noire de crimee' }),
    buildActivity(plot, { crop: 'carrot', variety: 'Nantaise' }),
  ];

  expect(listVarieties(activities, 'tomato')).toEqual(['Noire de Crimée']);
});

it('lists only the products of the given type', () => {
  const activities = [
    buildActivity(plot, { type: 'treatment', product: 'Soap' }),
    buildActivity(plot, { type: 'fertilizing', product: 'Manure' }),
  ];

  expect(listProducts(activities, 'fertilizing')).toEqual(['Manure']);
});

it('lists the cost labels of the given type first', () => {
  const activities = [
    buildActivity(plot, { costs: [{ label: 'Crates', amountEur: 1 }] }),
    buildActivity(plot, { type: 'sowing', costs: [{ label: 'Seeds', amountEur: 1 }] }),
  ];

  expect(listCostLabels(activities, 'sowing')).toEqual(['Seeds', 'Crates']);
});
