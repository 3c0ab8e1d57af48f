import { useFormat } from './useFormat';
import type { Board, Crop, GroupSummary } from '../api/generated';
import { selectCatalogCrops } from '../store/catalogSlice';
import { useAppSelector } from '../store/hooks';

type LocalizedNames = {
  getGroupName(group: GroupSummary): string;
  getBoardName(board: Board): string;
};

/** The server names crop groups and leaderboards in British English, also for an en-US device. */
export function useLocalizedNames(): LocalizedNames {
  const crops = useAppSelector(selectCatalogCrops);
  const { locale } = useFormat();

  function findUsCrop({ kind, key }: GroupSummary | Board): Crop | undefined {
    return locale === 'en-US' && kind === 'crop' ? crops.find(({ id }) => id === key) : undefined;
  }

  return {
    getGroupName(group) {
      const crop = findUsCrop(group);
      return crop?.nameEnUs ? group.name.replace(crop.nameEn, crop.nameEnUs) : group.name;
    },
    getBoardName: (board) => findUsCrop(board)?.pluralEnUs ?? board.name,
  };
}
