export const analyticsCalculations = {
  missing: {
    no_activity: {
      title: 'No activity',
      hint: 'Nothing is logged in this period.',
    },
    no_harvest: {
      title: 'No harvest',
      hint: 'Log a harvest to get this figure.',
    },
    no_costs: {
      title: 'No costs logged',
      hint: 'Add costs to an activity to get this figure.',
    },
    no_price: {
      title: 'No price',
      hint: 'Add a sale price to a harvest to get this figure.',
    },
    no_baseline: {
      title: 'No baseline',
      hint: 'Set a baseline to compare your costs with.',
    },
    no_watering_in_liters: {
      title: 'No volume logged',
      hint: 'Log a watering with its volume to get this figure.',
    },
    approximate_area: {
      title: 'No exact area',
      hint: 'Set this crop’s area to get this figure.',
    },
    no_input_quantity: {
      title: 'No quantity',
      hint: 'Add a weight or volume to your fertilizer and treatments.',
    },
    no_footprint: {
      title: 'No shop figure',
      hint: 'We have no shop-bought footprint for this harvest.',
    },
    no_labor: {
      title: 'No time logged',
      hint: 'Add time worked to an activity to get this figure.',
    },
  },
  formulas: {
    savingsEur:
      'Your harvest at the baseline price, minus all your costs. It never goes below zero.',
    yieldKgPerM2: 'Your harvest, divided by the area it grew on.',
    costPerKgEur: 'Your costs, divided by your harvest. Your time is not priced in.',
    revenueEur:
      'Each harvest at its sale price, or else your latest price for the crop, or else a typical price.',
    marginEur: 'What your harvest is worth, minus your costs. Your time is not priced in.',
    waterLPerM2: 'The water you logged, divided by the area.',
    waterSavedL: 'The baseline for each watered plot, minus the water you logged.',
    co2eKg:
      'The weight of your fertilizer and treatment products, each times a flat emission factor.',
    co2SavedKg:
      'The footprint of the same harvest from a shop, minus that of your fertilizer and treatments. It is an estimate.',
    laborMin: 'The time logged on your activities, added up.',
    comparison:
      'The median is the middle value among growers of this crop with your region and skill level.',
    prediction:
      'A straight trend line through your last finished seasons, three at most, carried one season ahead.',
  },
  lines: {
    harvest: 'Harvest',
    area: 'Area',
    costs: 'Your costs',
    sale_price: 'Harvest at your sale prices',
    latest_price: 'Harvest at your latest prices',
    reference_price: 'Harvest at typical prices',
    baselineCost: 'Harvest at the baseline price',
    water: 'Water you used',
    baselineWater: 'Baseline for {{plot}}',
    wateredWeeks_one: '{{count}} week watered',
    wateredWeeks_other: '{{count}} weeks watered',
    fertilizer: 'Your fertilizer',
    treatment: 'Your treatments',
    shopFootprint: 'Shop-bought footprint',
  },
  notes: {
    aboveBaseline: 'Your costs are {{amount}} above baseline.',
    costBaseline:
      'The baseline is an estimate, compared with buying conventional produce. You can set your own for each crop.',
    waterBaseline:
      'The baseline is our estimate: {{weeklyRate}} for each week with a logged watering.',
    referencePrice:
      'Typical prices are an estimate. Add a sale price to a harvest to use your own.',
    noCosts: 'No costs are logged, so nothing is taken off.',
    noPrice: 'Left out: {{weight}} with no price.',
    noBaseline: 'Left out: {{weight}} with no baseline.',
    noFootprint: 'Left out: {{weight}} with no known shop footprint.',
    compost: 'Compost and manure are left out.',
    unmeasuredInputs: 'Products logged without a weight or volume are left out.',
    wholePlotShare: 'This includes the crop’s share of any work logged for a whole plot.',
    peerPrivacy: 'Only medians are shared. Nobody sees your figures.',
    provisional: 'This is provisional, because it uses the current season, which is not over.',
    fallingTrend: 'The line reaches zero, so we show your past yields and no prediction.',
    roundedRates: 'The rates shown are rounded averages. The result uses the exact ones.',
  },
};
