import { parseISO } from 'date-fns/parseISO';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectChip } from './SelectChip';
import PinImage from '../../../../assets/illustrations/pin.svg';
import type { LeaderboardOptions } from '../../../api/generated';
import { CropImage } from '../../../components/art/CropImage';
import { ChipRow } from '../../../components/ChipRow';
import { getBoardId, type BoardSelection } from '../../../domain/leaderboards';
import { useFormat } from '../../../hooks/useFormat';
import { useLocalizedNames } from '../../../hooks/useLocalizedNames';

type Props = {
  options: LeaderboardOptions;
  selection: BoardSelection;
  onChange: (selection: BoardSelection) => void;
};

const IMAGE_SIZE = 22;

export function BoardFilters({ options, selection, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { getBoardName } = useLocalizedNames();
  const { formatPattern } = useFormat();

  return (
    <ChipRow wrap>
      <SelectChip
        title={t('achievements.leaderboard.board')}
        options={options.boards.map((board) => ({
          value: getBoardId(board),
          label: upperFirst(getBoardName(board)),
          image:
            board.kind === 'crop' ? (
              <CropImage cropId={board.key} size={IMAGE_SIZE} />
            ) : (
              <PinImage aria-hidden width={IMAGE_SIZE} height={IMAGE_SIZE} />
            ),
        }))}
        value={selection.boardId}
        onChange={(boardId) => onChange({ ...selection, boardId })}
      />
      <SelectChip
        title={t('achievements.leaderboard.month')}
        options={options.months.map((month) => ({
          value: month,
          label: upperFirst(formatPattern(parseISO(month), 'LLLL yyyy')),
        }))}
        value={selection.month}
        onChange={(month) => onChange({ ...selection, month })}
      />
    </ChipRow>
  );
}
