import { readFileSync } from 'node:fs';

import { badgeImages } from './badgeImages';

it('has images for exactly the badges that the server defines', () => {
  const catalog = readFileSync('server/src/cropkin/gamification/badges.csv', 'utf8');
  const rows = catalog.trim().split('\n').slice(1);

  expect(new Set(Object.keys(badgeImages))).toEqual(new Set(rows.map((row) => row.split(',')[0])));
});
