import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostResponse } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { AppealBanner } from '../../../components/community/AppealBanner';
import { useContentModeration } from '../../../hooks/useContentModeration';

type Props = { post: PostResponse };

/** Whoever opens a hidden post is either its author or a moderator. */
export function HiddenPostBanner({ post }: Props): ReactNode {
  const { t } = useTranslation();
  const { applyDecision } = useContentModeration(post);

  if (post.isOwn)
    return <AppealBanner icon="eye-off-outline" message={t('community.post.hiddenForAuthor')} />;
  return (
    <Banner
      tone="warning"
      icon="eye-off-outline"
      message={t('community.post.hiddenForModerator')}
      action={{ label: t('moderation.restore'), onPress: () => void applyDecision('restore') }}
    />
  );
}
