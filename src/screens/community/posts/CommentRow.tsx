import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentMenuHeading } from './ContentMenuHeading';
import { ReportedTag } from './ReportedTag';
import type { CommentResponse } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { spacing } from '../../../theme/tokens';

type Props = { comment: CommentResponse };

export function CommentRow({ comment }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <ContentMenuHeading content={comment} />
      <AppText selectable>{comment.text}</AppText>
      <ReportedTag content={comment} style={styles.tag} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  tag: { alignSelf: 'flex-start' },
});
