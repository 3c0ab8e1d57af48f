import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModeratedComment, ModeratedPlace, ModeratedPost } from '../../api/generated';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useContentModeration } from '../../hooks/useContentModeration';

type Props = { content: ModeratedPost | ModeratedComment | ModeratedPlace };

export function DecisionButtons({ content }: Props): ReactNode {
  const { t } = useTranslation();
  const { pendingDecision, applyDecision } = useContentModeration(content);
  const isHidden = content.status === 'hidden';

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={isHidden ? 'eye-outline' : 'checkmark'}
        label={t(isHidden ? 'moderation.restore' : 'moderation.keep')}
        isLoading={pendingDecision === 'restore'}
        disabled={pendingDecision !== undefined}
        onPress={() => void applyDecision('restore')}
      />
      {!isHidden && (
        <Button
          variant="danger"
          icon="eye-off-outline"
          label={t('moderation.hide')}
          isLoading={pendingDecision === 'hide'}
          disabled={pendingDecision !== undefined}
          onPress={() => void applyDecision('hide')}
        />
      )}
    </ButtonRow>
  );
}
