import { calculateProgressRatio, convertProgress, selectPreviewBadges } from './achievements';
import { buildBadge } from '../../tests/achievementFactories';

it('limits the progress ratio to 1', () => {
  expect(calculateProgressRatio({ value: 80, target: 50 })).toBe(1);
});

it('rounds a value just below the target down', () => {
  const progress = convertProgress({ value: 49.99, target: 50 }, 'kg', 'metric');

  expect(progress).toEqual({ value: 49.9, target: 50 });
});

it('rounds an imperial target up', () => {
  expect(convertProgress({ value: 0, target: 100 }, 'kg', 'imperial').target).toBe(221);
});

it('shows a reached imperial target as reached', () => {
  const progress = convertProgress({ value: 100, target: 100 }, 'kg', 'imperial');

  expect(progress).toEqual({ value: 221, target: 221 });
});

it('previews the two latest awards and the locked badge closest to its target', () => {
  const badges = [
    buildBadge({ code: 'may', earnedAt: '2026-05-01T10:00:00Z' }),
    buildBadge({ code: 'far', progress: 20, target: 100 }),
    buildBadge({ code: 'june', earnedAt: '2026-06-01T10:00:00Z' }),
    buildBadge({ code: 'close', progress: 9, target: 10 }),
    buildBadge({ code: 'july', earnedAt: '2026-07-01T10:00:00Z' }),
  ];

  expect(selectPreviewBadges(badges).map(({ code }) => code)).toEqual(['july', 'june', 'close']);
});
