import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Tag } from '../../../components/Tag';
import { getContentKind, type Content } from '../../../domain/contentActions';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/sessionSlice';

type Props = { content: Content; style?: StyleProp<ViewStyle> };

/** Shown to the user who reported `content`, and to moderators while it is in their queue. */
export function ReportedTag({ content, style }: Props): ReactNode {
  const { t } = useTranslation();
  const isQueued = useAppSelector(selectUser).isModerator && content.status === 'reported';
  if (!isQueued && !content.isReportedByViewer) return null;

  return (
    <View style={style}>
      <Tag
        tone={isQueued ? 'warning' : 'neutral'}
        icon="flag-outline"
        label={t(`community.${getContentKind(content)}.reported`)}
      />
    </View>
  );
}
