import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';

type Props = { onClose: () => void };

const RULES = [
  { name: 'day', icon: 'sunny-outline', tone: 'warning' },
  { name: 'activity', icon: 'add-circle-outline', tone: 'primary' },
  { name: 'update', icon: 'moon-outline', tone: 'treatment' },
  { name: 'privacy', icon: 'lock-closed-outline', tone: 'watering' },
] as const;

export function ScoringSheet({ onClose }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet title={t('achievements.leaderboard.scoring.title')} layout="rows" onClose={onClose}>
      {RULES.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`achievements.leaderboard.scoring.${name}.title`)}
          subtitle={t(`achievements.leaderboard.scoring.${name}.message`)}
        />
      ))}
    </Sheet>
  );
}
