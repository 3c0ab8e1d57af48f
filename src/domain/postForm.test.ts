import { createPostSchema } from './postForm';

const schema = createPostSchema(['joined']);
const values = { text: 'First crate', photoUrls: [], activityId: null, groupIds: ['joined'] };

it.each([
  ['only spaces', ' \n ', false],
  ['2,000 emoji', '🍅'.repeat(2000), true],
  ['2,001 characters', 'a'.repeat(2001), false],
])('validates a text of %s', (_description, text, expected) => {
  expect(schema.safeParse({ ...values, text }).success).toBe(expected);
});

it('refuses a post whose only group has been left', () => {
  const { error } = schema.safeParse({ ...values, groupIds: ['left'] });

  expect(error?.issues).toMatchObject([{ message: 'community.composer.groupRequired' }]);
});
