import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';

type Props = { postText: string; onPress: () => void };

/** Quotes the post that a comment answers. */
export function ParentPostLink({ postText, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="return-down-forward"
        title={t('moderation.parentPost')}
        subtitle={postText}
        numberOfLines={3}
        onPress={onPress}
      />
    </RowGroup>
  );
}
