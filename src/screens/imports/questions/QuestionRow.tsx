import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportQuestion } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { ChipRow } from '../../../components/ChipRow';
import { ErrorScrollContext } from '../../../components/form/ErrorScrollContext';
import { Icon } from '../../../components/Icon';
import { joinDetails } from '../../../domain/text';
import { spacing } from '../../../theme/tokens';
import { useImportFormat } from '../useImportFormat';

type Props = {
  title: string;
  hint?: string;
  /** Absent for a choice that the server did not ask for. */
  question?: ImportQuestion;
  /** The chips that answer the question. */
  children: ReactNode;
};

export function QuestionRow({ title, hint, question, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { buildPluralValues } = useImportFormat();
  const errorScroll = useContext(ErrorScrollContext);
  const viewRef = useRef<View>(null);
  const isRequired = question?.status === 'required';

  useEffect(() => {
    if (isRequired && viewRef.current) errorScroll?.scrollToError(viewRef.current);
  }, [isRequired, errorScroll]);

  return (
    <View ref={viewRef} collapsable={false} role="group" aria-label={title} style={styles.row}>
      <View style={styles.heading}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          {hint && (
            <AppText variant="caption" color="muted">
              {hint}
            </AppText>
          )}
          {question && (
            <AppText variant="caption" color="muted">
              {joinDetails([
                t('imports.rowCount', buildPluralValues(question.rowCount)),
                question.status !== 'answered' && t(`imports.questions.${question.status}`),
              ])}
            </AppText>
          )}
        </View>
        <View style={styles.status}>
          {isRequired && <Icon name="help-circle" size={24} tone="warning" />}
          {question?.status === 'answered' && (
            <Icon name="checkmark-circle" size={24} tone="primary" />
          )}
        </View>
      </View>
      <ChipRow wrap>{children}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, padding: spacing.lg },
  heading: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
  status: { width: spacing.xl },
});
