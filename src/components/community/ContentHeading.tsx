import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { UserHeading } from './UserHeading';
import { useShortAge } from './useShortAge';
import type { GroupSummary, PublicUser } from '../../api/generated';
import { joinDetails } from '../../domain/text';
import { useLocalizedNames } from '../../hooks/useLocalizedNames';
import { spacing } from '../../theme/tokens';
import type { Glyph } from '../Icon';
import { IconButton } from '../IconButton';
import type { LabeledAction } from '../TextButton';

type Props = {
  content: { author: PublicUser; createdAt: string; groups?: GroupSummary[] };
  action?: LabeledAction & { icon?: Glyph };
};

/** The author, groups and age of a post or a comment. */
export function ContentHeading({ content, action }: Props): ReactNode {
  const { getGroupName } = useLocalizedNames();
  const [firstGroup, ...otherGroups] = content.groups ?? [];
  const groupSuffix = otherGroups.length > 0 ? `\u00a0+${otherGroups.length}` : '';
  const age = useShortAge(new Date(content.createdAt)).replaceAll(' ', '\u00a0');

  return (
    <UserHeading
      user={content.author}
      subtitle={joinDetails([firstGroup && getGroupName(firstGroup) + groupSuffix, age])}
      trailing={
        action && <IconButton icon="ellipsis-horizontal" {...action} style={styles.action} />
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { marginRight: -spacing.sm, alignSelf: 'flex-start' },
});
