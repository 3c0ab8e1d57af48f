import type {
  BadgeResponse,
  ChallengeResponse,
  LeaderboardResponse,
  LeaderboardRow,
} from '../src/api/generated';

export function buildBadge(fields: Partial<BadgeResponse> = {}): BadgeResponse {
  return {
    id: 'badge-id',
    code: 'waterings_10',
    title: '10 waterings logged',
    rule: 'Log 10 waterings.',
    metric: 'watering_count',
    target: 10,
    progress: 8,
    earnedAt: null,
    ...fields,
  };
}

export function buildChallenge(fields: Partial<ChallengeResponse> = {}): ChallengeResponse {
  return {
    id: 'harvest',
    title: 'July harvest challenge',
    metric: 'harvest_kg',
    target: 50,
    skillLevel: 'amateur',
    cropTypes: null,
    start: '2026-07-01',
    end: '2026-07-31',
    daysLeft: 17,
    hasEnded: false,
    participantCount: 41,
    isJoined: false,
    progress: null,
    ...fields,
  };
}

export function buildJoinedChallenge(value: number, fields: Partial<ChallengeResponse> = {}) {
  const challenge = buildChallenge({ isJoined: true, ...fields });
  return {
    ...challenge,
    progress: {
      userId: 'user-id',
      challengeId: challenge.id,
      value,
      completed: value >= challenge.target,
    },
  };
}

export function buildEntry(rank: number, fields: Partial<LeaderboardRow> = {}): LeaderboardRow {
  return {
    boardKey: 'region:FR-BRE:2026-07',
    userId: `user-${rank}`,
    displayName: `Allotment ${rank}`,
    skillLevel: 'amateur',
    score: 300 - 2 * rank,
    rank,
    ...fields,
  };
}

export function buildLeaderboard(fields: Partial<LeaderboardResponse> = {}): LeaderboardResponse {
  return {
    boardKey: 'region:FR-BRE:2026-07',
    items: [1, 2, 3, 4].map((rank) => buildEntry(rank)),
    nextCursor: null,
    ownEntry: null,
    isOptedOut: false,
    updatedAt: '2026-07-14T02:10:00Z',
    ...fields,
  };
}
