import {
  buildForecast,
  groupAdviceByDate,
  listUrgentAdvice,
  mergeFrostAdvice,
  sampleHours,
} from './weather';
import {
  buildFrostAdvice,
  buildHour,
  buildRainAdvice,
  buildWeather,
} from '../../tests/weatherFactories';

describe('buildForecast', () => {
  it('selects the period that contains now', () => {
    const forecast = buildForecast(buildWeather(), new Date('2026-07-14T09:59:00+02:00'));

    expect(forecast?.currentHour.time).toBe('2026-07-14T07:00:00.000Z');
  });

  it.each([
    ['15:28', false],
    ['15:29', true],
  ])('at %s, sets isStale to %s for a fetch at 09:28', (time, expected) => {
    const forecast = buildForecast(buildWeather(), new Date(`2026-07-14T${time}:00+02:00`));

    expect(forecast?.isStale).toBe(expected);
  });

  it('removes the past days of a stored copy', () => {
    const forecast = buildForecast(buildWeather(), new Date('2026-07-16T00:30:00+02:00'));

    expect(forecast?.days.map(({ date }) => date)).toEqual(['2026-07-16']);
  });

  it('returns null after the last period', () => {
    expect(buildForecast(buildWeather(), new Date('2026-07-17T00:00:00+02:00'))).toBeNull();
  });
});

it('samples hourly steps and keeps every 6-hour step', () => {
  const hours = ['03', '04', '05', '12', '18'].map((hour) =>
    buildHour(`2026-07-14T${hour}:00:00Z`),
  );

  expect(sampleHours(hours, 2)).toEqual([hours[0], hours[2], hours[3], hours[4]]);
});

describe('groupAdviceByDate', () => {
  const weather = buildWeather({
    advice: [buildRainAdvice('2026-07-14'), buildRainAdvice('2026-07-16')],
  });

  it('omits past days', () => {
    expect(
      Object.keys(groupAdviceByDate([weather], new Date('2026-07-15T08:00:00+02:00'))),
    ).toEqual(['2026-07-16']);
  });

  it('returns no advice from a forecast older than 48 hours', () => {
    expect(groupAdviceByDate([weather], new Date('2026-07-16T09:29:00+02:00'))).toEqual({});
  });
});

describe('listUrgentAdvice', () => {
  const tomorrowAdvice = [buildFrostAdvice('2026-07-15'), buildRainAdvice('2026-07-15')];

  it('includes only the frost advice of tomorrow', () => {
    expect(listUrgentAdvice({ '2026-07-15': tomorrowAdvice }, '2026-07-14')).toEqual([
      tomorrowAdvice[0],
    ]);
  });

  it('includes only the first of two frost nights', () => {
    const todayAdvice = [buildFrostAdvice('2026-07-14')];

    expect(
      listUrgentAdvice({ '2026-07-14': todayAdvice, '2026-07-15': tomorrowAdvice }, '2026-07-14'),
    ).toEqual(todayAdvice);
  });
});

it('merges the frost advice of several plots', () => {
  const advice = [
    buildFrostAdvice('2026-07-14', 'first-plot'),
    { ...buildFrostAdvice('2026-07-14', 'second-plot'), minTempC: -3, crops: ['basil', 'tomato'] },
    buildRainAdvice('2026-07-14', 'third-plot'),
  ];

  expect(mergeFrostAdvice(advice)).toMatchObject({
    minTempC: -3,
    crops: ['tomato', 'basil'],
    plotIds: ['first-plot', 'second-plot'],
  });
});
