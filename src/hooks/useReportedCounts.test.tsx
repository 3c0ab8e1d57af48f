import { waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildPage } from '../../tests/FakeApi';
import { pressControl } from '../../tests/pressControl';
import { renderApp } from '../../tests/renderApp';

it('lets a former moderator retry a queue that an old notification has opened', async () => {
  const { api } = await renderApp({ profile: { isModerator: false } });
  const content = { kind: 'content_reported', contentKind: 'post', contentId: 'post-id' };
  const createdAt = '2026-07-01T08:00:00Z';
  api.setResponse(
    'GET /notifications',
    buildPage([{ id: '1', content, createdAt, readAt: createdAt }]),
  );
  api.setHandler('GET /moderation', () => buildErrorResponse(403));
  await pressControl('Notifications');
  await pressControl(/^A post was reported/);

  await pressControl('Try again');

  await waitFor(() => expect(api.getRequests('GET /moderation')).toHaveLength(2));
});
