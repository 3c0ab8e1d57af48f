import NetInfo from '@react-native-community/netinfo';
import throttle from 'lodash/throttle';
import { AppState } from 'react-native';

import { liveEventReceived, syncRequested } from './events';
import { createLiveSocket } from './liveSocket';
import { refreshPost } from './postCommands';
import { api, type LiveEvent } from '../api/generated';
import type { ApiTag } from '../api/pagedApi';
import { selectPostsById } from '../store/postsSlice';
import { selectSession } from '../store/sessionSlice';
import type { AppThunk, RootState } from '../store/types';

type StaleData = { tags?: ApiTag[]; postId?: string; hasRecords?: boolean };

/** A burst of events, such as the likes of a popular post, causes one request per interval. */
const REFRESH_INTERVAL_MS = 1_000;

function findStaleData(event: LiveEvent, state: RootState): StaleData {
  switch (event.kind) {
    case 'ready':
      // The server does not replay the events that a closed socket missed.
      return { hasRecords: true, tags: ['posts', 'comments', 'notifications'] };
    case 'records_changed':
      return { hasRecords: event.revision > (state.snapshot.cursor ?? 0) };
    case 'notification':
      return { tags: ['notifications'] };
    case 'post_created':
      return { tags: ['posts'] };
    case 'post_removed':
    case 'post_hidden':
    case 'post_restored':
      // The tag also renews the feed's offline copy.
      return event.postId in selectPostsById(state)
        ? { postId: event.postId, tags: ['posts'] }
        : {};
    default:
      return event.postId in selectPostsById(state) ? { postId: event.postId } : {};
  }
}

/** Keeps a socket open while the app is in the foreground. Returns the function that stops it. */
export function startLiveUpdates(): AppThunk<() => void> {
  return (dispatch, getState, { services }) => {
    const pendingEvents: LiveEvent[] = [];
    const refreshStaleData = throttle(() => {
      const staleData = pendingEvents.splice(0).map((event) => findStaleData(event, getState()));
      const staleTags = staleData.flatMap(({ tags }) => tags ?? []);
      const stalePostIds = new Set(staleData.flatMap(({ postId }) => postId ?? []));
      if (staleTags.length > 0) dispatch(api.util.invalidateTags(staleTags));
      if (staleData.some(({ hasRecords }) => hasRecords)) dispatch(syncRequested());
      for (const postId of stalePostIds) void dispatch(refreshPost(postId));
    }, REFRESH_INTERVAL_MS);

    const socket = createLiveSocket({
      url: services.httpClient.getUri({ url: '/live' }).replace(/^http/, 'ws'),
      token: selectSession(getState())?.token ?? '',
      onEvent(event) {
        pendingEvents.push(event);
        refreshStaleData();
        dispatch(liveEventReceived(event));
      },
      // The sync's own 401 response ends the session.
      onTokenRefused: () => dispatch(syncRequested()),
    });

    function connectInForeground(): void {
      if (AppState.currentState !== 'background') socket.openSocket();
    }

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') socket.closeSocket();
      if (appState === 'active') socket.openSocket();
    });

    // After a network loss, the socket can stay half-open and receive no message.
    let previousNetwork: string | undefined;
    const stopNetworkListener = NetInfo.addEventListener(({ type, isConnected }) => {
      const network = `${type} ${isConnected}`;
      if (previousNetwork && network !== previousNetwork) {
        socket.closeSocket();
        connectInForeground();
      }
      previousNetwork = network;
    });

    connectInForeground();
    return () => {
      appStateSubscription.remove();
      stopNetworkListener();
      socket.closeSocket();
      refreshStaleData.cancel();
    };
  };
}
