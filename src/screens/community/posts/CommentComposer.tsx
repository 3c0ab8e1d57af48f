import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useCommentDraft } from './useCommentDraft';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { SuspensionBanner } from '../../../components/community/SuspensionBanner';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { IconButton } from '../../../components/IconButton';
import { limits } from '../../../domain/limits.generated';
import { countCharacters } from '../../../domain/postForm';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useIsSuspended } from '../../../hooks/useIsSuspended';
import { describeError } from '../../../i18n/describeError';
import { createThemedStyles, useTheme } from '../../../theme/ThemeContext';
import { MAX_FONT_SCALE, radii, sizes, spacing, textVariants } from '../../../theme/tokens';
import { CharacterCounter } from '../CharacterCounter';

type Props = {
  inputRef: Ref<TextInput>;
  postId: string;
  autoFocus?: boolean;
  /** True while the post accepts no comments. A draft is then kept, and can be copied. */
  isClosed: boolean;
  onSent: (commentId: string) => void;
};

const COUNTER_THRESHOLD = 0.8 * limits.MAX_COMMENT_LENGTH;

export function CommentComposer({
  inputRef,
  postId,
  autoFocus,
  isClosed,
  onSent,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const paddingBottom = useBottomInset() + spacing.sm;
  const isSuspended = useIsSuspended();
  const { text, isSending, error, setText, sendComment } = useCommentDraft(postId, onSent);
  const characterCount = countCharacters(text);
  const { discardDialog } = useDiscardGuard(characterCount > 0);

  if (isClosed && characterCount === 0) return null;
  if (isClosed) {
    return (
      <View style={[styles.composer, { paddingBottom }]}>
        <AppText variant="label" color="muted">
          {t('community.comment.unsent')}
        </AppText>
        <AppText selectable>{text}</AppText>
        {discardDialog}
      </View>
    );
  }

  return (
    <View style={[styles.composer, { paddingBottom }]}>
      {error && (
        <Banner tone="error" icon="alert-circle-outline" message={describeError(t, error)} />
      )}
      {characterCount > COUNTER_THRESHOLD && (
        <CharacterCounter text={text} limit={limits.MAX_COMMENT_LENGTH} />
      )}
      {isSuspended ? (
        <SuspensionBanner />
      ) : (
        <View style={styles.row}>
          <TextInput
            ref={inputRef}
            multiline
            autoFocus={autoFocus}
            aria-label={t('community.comment.field')}
            placeholder={t('community.comment.field')}
            placeholderTextColor={theme.colors.muted}
            cursorColor={theme.colors.primary}
            keyboardAppearance={theme.name}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          <IconButton
            icon="arrow-up"
            color="onFill"
            label={t('community.comment.send')}
            disabled={
              isSending || characterCount === 0 || characterCount > limits.MAX_COMMENT_LENGTH
            }
            onPress={() => void sendComment()}
            style={styles.sendButton}
          />
        </View>
      )}
      {discardDialog}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 3 * sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md - 2,
    paddingBottom: spacing.md - 2,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    outlineColor: colors.primary,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
  },
  sendButton: { backgroundColor: colors.primaryFill },
}));
