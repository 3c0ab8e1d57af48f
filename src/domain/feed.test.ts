import { reconcileFeed } from './feed';
import { buildPost } from '../../tests/communityFactories';
import { buildPage } from '../../tests/FakeApi';

/** Each number is a post's id and its creation time. */
function buildPosts(...numbers: number[]) {
  return numbers.map((number) =>
    buildPost({ id: String(number), createdAt: new Date(number).toISOString() }),
  );
}

const sources = { loadedPosts: buildPosts(5, 4, 3), hasNextPage: true, publishedPosts: [] };

it('counts a new post without listing it', () => {
  const feed = reconcileFeed({ ...sources, latestPage: buildPage(buildPosts(6, 5, 4), 'next') });

  expect(feed).toEqual({ postIds: ['5', '4', '3'], newPostCount: 1 });
});

it('drops a removed post, and does not count the older one that enters the page', () => {
  const feed = reconcileFeed({ ...sources, latestPage: buildPage(buildPosts(5, 3, 2), 'next') });

  expect(feed).toEqual({ postIds: ['5', '3'], newPostCount: 0 });
});

it('drops every post that is missing from a complete feed', () => {
  const feed = reconcileFeed({ ...sources, latestPage: buildPage(buildPosts(5)) });

  expect(feed.postIds).toEqual(['5']);
});

it('lists a post published from this phone without counting it', () => {
  const feed = reconcileFeed({
    ...sources,
    publishedPosts: buildPosts(6, 5),
    latestPage: buildPage(buildPosts(6, 5, 4), 'next'),
  });

  expect(feed).toEqual({ postIds: ['6', '5', '4', '3'], newPostCount: 0 });
});
