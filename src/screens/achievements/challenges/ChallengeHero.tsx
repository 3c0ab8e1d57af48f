import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChallengeResponse } from '../../../api/generated';
import { useChallengeSummary } from '../../../components/achievements/useChallengeSummary';
import { Touchable } from '../../../components/Touchable';
import { ProgressHero } from '../ProgressHero';

type Props = { challenge: ChallengeResponse; onPress: () => void };

export function ChallengeHero({ challenge, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { ratio, isCompleted, progressText, deadlineText, participantsText } =
    useChallengeSummary(challenge);
  const statusText = isCompleted ? t('achievements.challenges.congratulations') : deadlineText;

  return (
    <Touchable onPress={() => onPress()}>
      <ProgressHero
        ratio={ratio}
        title={challenge.title}
        subtitle={progressText}
        caption={`${statusText} · ${participantsText}`}
      />
    </Touchable>
  );
}
