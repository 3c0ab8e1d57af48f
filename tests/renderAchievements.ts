import { buildBadge, buildLeaderboard } from './achievementFactories';
import { renderFormApp } from './activityForm';
import { buildPage } from './FakeApi';
import type { AppOptions } from './renderApp';
import type { BadgeResponse, ChallengeResponse, LeaderboardResponse } from '../src/api/generated';

export type AchievementsOptions = AppOptions & {
  badges?: BadgeResponse[];
  challenges?: ChallengeResponse[];
  leaderboard?: Partial<LeaderboardResponse>;
};

/** Renders the app and opens one tab of the Achievements screen. */
export async function renderAchievements(tab: string, options: AchievementsOptions = {}) {
  const app = await renderFormApp({
    ...options,
    configureApi(api) {
      api.setResponse('GET /badges', buildPage(options.badges ?? [buildBadge()]));
      api.setResponse('GET /challenges', buildPage(options.challenges ?? []));
      api.setResponse('GET /leaderboards', buildLeaderboard(options.leaderboard));
      api.setResponse('GET /leaderboards/options', {
        boards: [
          { kind: 'region', key: 'FR-BRE', name: 'Brittany' },
          { kind: 'crop', key: 'tomato', name: 'Tomatoes' },
        ],
        months: ['2026-07', '2026-06'],
      });
      options.configureApi?.(api);
    },
  });

  async function openTab() {
    await app.pressControl('Achievements');
    await app.pressControl(tab, 'radio');
  }

  await openTab();
  return { ...app, openTab };
}
