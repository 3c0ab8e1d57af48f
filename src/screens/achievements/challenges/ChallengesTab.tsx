import partition from 'lodash/partition';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChallengeHero } from './ChallengeHero';
import { ChallengeSheet } from './ChallengeSheet';
import type { ChallengeResponse } from '../../../api/generated';
import { ChallengeRow } from '../../../components/achievements/ChallengeRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { ProgressHero } from '../ProgressHero';
import { useChallenges } from '../queries';
import { TabContent } from '../TabContent';

type Props = { footer: ReactNode };

export function ChallengesTab({ footer }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useChallenges();
  const [selectedId, setSelectedId] = useState<string>();
  const challenges = query.data?.items ?? [];
  const [ended, current] = partition(challenges, 'hasEnded');
  const [[featured, ...otherJoined], offered] = partition(current, 'isJoined');
  const selectedChallenge = challenges.find(({ id }) => id === selectedId);
  const promptKind = offered.length > 0 ? 'invite' : 'empty';

  function renderRows(items: ChallengeResponse[]): ReactNode {
    return (
      <RowGroup>
        {items.map((item) => (
          <ChallengeRow key={item.id} challenge={item} onPress={() => setSelectedId(item.id)} />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <TabContent query={query}>
        {featured ? (
          <ChallengeHero challenge={featured} onPress={() => setSelectedId(featured.id)} />
        ) : (
          <ProgressHero
            title={t(`achievements.challenges.${promptKind}Title`)}
            caption={t(`achievements.challenges.${promptKind}Message`)}
          />
        )}
        {otherJoined.length > 0 && renderRows(otherJoined)}
        {offered.length > 0 && (
          <Section title={t('achievements.challenges.offered')}>{renderRows(offered)}</Section>
        )}
        {ended.length > 0 && (
          <Section title={t('achievements.challenges.ended')}>{renderRows(ended)}</Section>
        )}
        {footer}
      </TabContent>
      {selectedChallenge && (
        <ChallengeSheet challenge={selectedChallenge} onClose={() => setSelectedId(undefined)} />
      )}
    </>
  );
}
