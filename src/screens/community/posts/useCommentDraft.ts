import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { api, type CommentCreate } from '../../../api/generated';
import type { RequestResult } from '../../../hooks/useRequestFeedback';

type CommentDraft = RequestResult & {
  text: string;
  isSending: boolean;
  setText: (text: string) => void;
  sendComment: () => Promise<void>;
};

export function useCommentDraft(postId: string, onSent: (commentId: string) => void): CommentDraft {
  const [text, setText] = useState('');
  const unconfirmedComment = useRef<CommentCreate>(undefined);
  const [createComment, { isLoading, error }] = api.useCreateCommentMutation();

  async function sendComment(): Promise<void> {
    // A retry of the same text keeps its id, so a lost response never causes a duplicate.
    if (unconfirmedComment.current?.text !== text.trim()) {
      unconfirmedComment.current = { id: randomUUID(), postId, text: text.trim() };
    }
    const commentCreate = unconfirmedComment.current;
    const result = await createComment({ commentCreate });
    if (result.error) return;

    unconfirmedComment.current = undefined;
    setText((currentText) => (currentText === text ? '' : currentText));
    Keyboard.dismiss();
    void notificationAsync(NotificationFeedbackType.Success);
    onSent(commentCreate.id);
  }

  return { text, isSending: isLoading, error, setText, sendComment };
}
