import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActivitySummary } from './ActivitySummary';
import type { PostResponse } from '../../api/generated';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { PhotoGallery } from '../photos/PhotoGallery';
import { Touchable } from '../Touchable';

type Props = {
  post: Pick<PostResponse, 'text' | 'photoUrls' | 'activity'> & Partial<PostResponse>;
  /** Makes the body a shortened preview, which opens the whole post. */
  onOpen?: () => void;
};

const PREVIEW_LINE_COUNT = 6;

export function PostBody({ post, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const { text, photoUrls, activity, location, isSharedActivity } = post;

  function renderOpener(content: ReactNode): ReactNode {
    if (!onOpen) return content;
    return (
      <Touchable
        accessibilityHint={t('community.post.openHint')}
        onPress={onOpen}
        style={styles.opener}
      >
        {content}
      </Touchable>
    );
  }

  return (
    <>
      {text !== '' &&
        renderOpener(
          <AppText selectable={!onOpen} numberOfLines={onOpen && PREVIEW_LINE_COUNT}>
            {text}
          </AppText>,
        )}
      {/* The key closes an open photo when a list recycles this row. */}
      {photoUrls.length > 0 && <PhotoGallery key={post.id} urls={photoUrls} />}
      {activity &&
        renderOpener(
          <ActivitySummary
            activity={activity}
            distanceKm={location?.distanceKm}
            // The text and photos of a shared activity's post are already those of the activity.
            showsNoteAndPhotos={!onOpen && !isSharedActivity}
          />,
        )}
    </>
  );
}

const styles = StyleSheet.create({
  // Gives one line of text a touch target of full height.
  opener: { marginVertical: -spacing.md, paddingVertical: spacing.md },
});
