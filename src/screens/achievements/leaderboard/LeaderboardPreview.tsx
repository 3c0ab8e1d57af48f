import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from './EntryRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { selectPreviewEntries } from '../../../domain/leaderboards';
import { useFormat } from '../../../hooks/useFormat';
import { useLocalizedNames } from '../../../hooks/useLocalizedNames';
import { useLeaderboard, useLeaderboardOptions } from '../queries';

type Props = { onSeeAll: () => void };

export function LeaderboardPreview({ onSeeAll }: Props): ReactNode {
  const { t } = useTranslation();
  const { getBoardName } = useLocalizedNames();
  const { formatPattern } = useFormat();
  const leaderboard = useLeaderboard().data;
  const options = useLeaderboardOptions().data;
  const board = options?.boards[0];
  const month = options?.months[0];
  if (!leaderboard?.items.length || !board || !month) return null;

  return (
    <Section
      title={t('achievements.leaderboard.heading', {
        board: getBoardName(board),
        month: formatPattern(parseISO(month), 'LLLL'),
      })}
      action={{ label: t('common.seeAll'), onPress: onSeeAll }}
    >
      <RowGroup>
        {selectPreviewEntries(leaderboard).map((entry) => (
          <EntryRow key={entry.userId} entry={entry} boardEntries={leaderboard.items} />
        ))}
      </RowGroup>
    </Section>
  );
}
