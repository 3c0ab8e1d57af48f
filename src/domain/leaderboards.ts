import type {
  Board,
  LeaderboardOptions,
  LeaderboardResponse,
  LeaderboardRow,
} from '../api/generated';

/** For example `{ boardId: 'crop:tomato', month: '2026-07' }`. */
export type BoardSelection = { boardId: string; month: string };

const PODIUM_SIZE = 3;
const PREVIEW_ROW_COUNT = 3;

export function getBoardId({ kind, key }: Board): string {
  return `${kind}:${key}`;
}

/** Returns the selection that the server uses for a request without a board key. */
export function getDefaultSelection({
  boards: [board],
  months: [month],
}: LeaderboardOptions): BoardSelection | undefined {
  return board && month ? { boardId: getBoardId(board), month } : undefined;
}

/** A blocked user leaves a gap in the ranks, which no lower entry fills on the podium. */
export function selectPodiumEntries(entries: LeaderboardRow[]): LeaderboardRow[] {
  return entries.slice(0, PODIUM_SIZE).filter(({ rank }) => rank <= PODIUM_SIZE);
}

/** Returns the first entries. `ownEntry` replaces the last one unless it is among them. */
export function selectPreviewEntries({ items, ownEntry }: LeaderboardResponse): LeaderboardRow[] {
  const entries = items.slice(0, PREVIEW_ROW_COUNT);
  if (!ownEntry || entries.some(({ userId }) => userId === ownEntry.userId)) return entries;
  return [...entries.slice(0, PREVIEW_ROW_COUNT - 1), ownEntry];
}
