import { screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import { AUTHOR, buildPost, REGION_GROUP } from '../../../../tests/communityFactories';
import { buildActivity, buildPlot } from '../../../../tests/factories';
import { buildErrorResponse, buildPage } from '../../../../tests/FakeApi';
import { emitLiveEvent, renderCommunity } from '../../../../tests/renderCommunity';

const post = buildPost({ createdAt: '2026-07-14T05:00:00Z' });

it('leads from an empty feed to the groups', async () => {
  const { pressControl } = await renderCommunity([]);

  await pressControl('Find groups');

  expect(await screen.findByRole('heading', { name: 'Your groups' })).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const olderPost = buildPost({ text: 'Older post', createdAt: '2026-07-01T00:00:00Z' });

  await renderCommunity([], {
    configureApi: (api) =>
      api.setHandler('GET /posts', ({ params }) => ({
        data: params.cursor === 'next' ? buildPage([olderPost]) : buildPage([post], 'next'),
      })),
  });

  expect(await screen.findByText('Older post')).toBeOnTheScreen();
});

it('loads the feed on retry after an error', async () => {
  const { api, pressControl } = await renderCommunity([], {
    configureApi: (fakeApi) => fakeApi.setHandler('GET /posts', () => buildErrorResponse(500)),
  });
  await screen.findByText('This could not be loaded');
  api.setResponse('GET /posts', buildPage([post]));

  await pressControl('Try again');

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
});

it('shows the stored first page with its age after an offline launch', async () => {
  const { api, pressControl, restartApp } = await renderCommunity([post]);
  await screen.findByText(post.text);
  api.isOffline = true;
  jest.setSystemTime(new Date('2026-07-14T12:00:00+02:00'));

  await restartApp();
  await pressControl('Community', 'tab');

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
  expect(screen.getByText('Offline. Updated 2 hours ago.')).toBeOnTheScreen();
});

it('names a deleted author "deleted user"', async () => {
  await renderCommunity([buildPost({ author: { ...AUTHOR, displayName: '', isDeleted: true } })]);

  expect(await screen.findByText('deleted user')).toBeOnTheScreen();
});

it('gives a default name to an author without one', async () => {
  await renderCommunity([buildPost({ author: { ...AUTHOR, displayName: '' } })]);

  expect(await screen.findByText('Grower')).toBeOnTheScreen();
});

it('loads the thumbnail of a single photo', async () => {
  await renderCommunity([buildPost({ photoUrls: ['/media/photo-id'] })]);

  const image = (await screen.findAllByLabelText('Photo 1 of 1')).at(-1)!;

  expect([image.props.source].flat()).toMatchObject([
    { uri: expect.stringContaining('size=thumbnail') },
  ]);
});

it('abbreviates the age of a post', async () => {
  await renderCommunity([post]);

  expect(await screen.findByText('Brittany · 2 h ago')).toBeOnTheScreen();
});

it('shows the title and date of an activity', async () => {
  const activity = { ...buildActivity(buildPlot()), date: '2026-07-13' };

  await renderCommunity([buildPost({ activity })]);

  expect(await screen.findByText('Tomato harvest')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

it('does not reload the feed after a visit to the groups', async () => {
  const { api, pressControl } = await renderCommunity([post]);
  await screen.findByText(post.text);

  await pressControl('Groups', 'radio');
  await pressControl('Feed', 'radio');

  expect(api.getRequests('GET /posts')).toHaveLength(1);
});

it('shows the joined groups after an offline launch', async () => {
  const { api, pressControl, restartApp } = await renderCommunity([post]);
  await screen.findByText(post.text);
  api.isOffline = true;

  await restartApp();
  await pressControl('Community', 'tab');
  await pressControl('Groups', 'radio');

  expect(await screen.findByRole('heading', { name: 'Your groups' })).toBeOnTheScreen();
});

describe('likes', () => {
  it('shows a like before the server answers', async () => {
    const { api, pressControl } = await renderCommunity([post]);
    api.setHandler(`PUT /posts/${post.id}/like`, () => new Promise(() => undefined));

    await pressControl('Like, 0 likes');

    expect(screen.getByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
  });

  it('reverts a like that fails', async () => {
    const { api, pressControl } = await renderCommunity([post]);
    api.setHandler(`PUT /posts/${post.id}/like`, () => buildErrorResponse(500));

    await pressControl('Like, 0 likes');

    expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Like, 0 likes' })).toBeOnTheScreen();
  });
});

describe('live events', () => {
  async function announceNewPost() {
    const posts = [post];
    const app = await renderCommunity(posts);
    const newPost = buildPost({ text: 'Beans are up' });
    posts.unshift(newPost);
    await emitLiveEvent({
      kind: 'post_created',
      postId: newPost.id,
      authorId: AUTHOR.id,
      groupIds: [REGION_GROUP.id],
    });
    await screen.findByRole('button', { name: '1 new post' });
    return app;
  }

  it('does not insert a new post into the list', async () => {
    await announceNewPost();

    expect(screen.queryByText('Beans are up')).toBeNull();
  });

  it('shows a new post after a press on the pill', async () => {
    const { pressControl } = await announceNewPost();

    await pressControl('1 new post');

    expect(await screen.findByText('Beans are up')).toBeOnTheScreen();
  });

  it('updates a like count without requesting the feed', async () => {
    const posts = [post];
    const { api } = await renderCommunity(posts);
    posts[0] = { ...post, likeCount: 7 };

    await emitLiveEvent({ kind: 'likes_changed', postId: post.id });

    expect(await screen.findByRole('button', { name: 'Like, 7 likes' })).toBeOnTheScreen();
    expect(api.getRequests('GET /posts')).toHaveLength(1);
  });

  it('drops a post of a later page that was removed while the socket was closed', async () => {
    const olderPosts = [buildPost({ text: 'Older post', createdAt: '2026-07-01T00:00:00Z' })];
    await renderCommunity(olderPosts, {
      configureApi: (api) =>
        api.setHandler('GET /posts', ({ params }) => ({
          data: params.cursor === 'next' ? buildPage(olderPosts) : buildPage([post], 'next'),
        })),
    });
    await screen.findByText('Older post');
    olderPosts.pop();

    await emitLiveEvent({ kind: 'ready' });

    await waitFor(() => expect(screen.queryByText('Older post')).toBeNull());
  });

  it('closes an open photo when its row is recycled for another post', async () => {
    const olderPosts = times(20, () => buildPost({ photoUrls: ['/media/first', '/media/second'] }));
    const posts = [buildPost({ photoUrls: ['/media/removed'] }), ...olderPosts];
    const { pressControl } = await renderCommunity(posts);
    await pressControl('Photo 1 of 1');
    await screen.findByRole('button', { name: 'Close' });
    posts.shift();

    await emitLiveEvent({ kind: 'ready' });

    await waitFor(() => expect(screen.queryAllByLabelText('Photo 1 of 1').length).toBe(0));
    expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
  });

  it('drops a post that was hidden while the socket was closed', async () => {
    const posts = [post];
    await renderCommunity(posts);
    await screen.findByText(post.text);
    posts.pop();

    await emitLiveEvent({ kind: 'ready' });

    expect(await screen.findByText('Your feed is quiet')).toBeOnTheScreen();
  });
});
