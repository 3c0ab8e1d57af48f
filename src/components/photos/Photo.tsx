import { Image } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { PhotoSize } from '../../api/generated';
import { getPhotoId } from '../../domain/photos';
import { useRemotePhotoSource } from '../../hooks/useRemotePhotos';
import { useServices } from '../../services/ServicesContext';
import { selectIsOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles } from '../../theme/ThemeContext';
import { Icon } from '../Icon';

type Props = {
  url: string;
  /** Read by screen readers. */
  label: string;
  size?: PhotoSize;
  contentFit?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
};

/** Shows the phone's copy of a photo that has not synced yet, else the server's. */
export function Photo({
  url,
  label,
  size = 'thumbnail',
  contentFit = 'cover',
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const { photoFiles } = useServices();
  const getRemoteSource = useRemotePhotoSource();
  const isOffline = useAppSelector(selectIsOffline);
  const [failedAttempt, setFailedAttempt] = useState<string>();

  const localUri = photoFiles.findPhotoUri(getPhotoId(url));
  const source = useMemo(
    () => (localUri ? { uri: localUri } : getRemoteSource(url, size)),
    [localUri, getRemoteSource, url, size],
  );
  // A failed load is tried again when the source or the connection changes.
  const attempt = `${source.uri} ${isOffline}`;

  return (
    <View style={[styles.frame, contentFit === 'cover' && styles.placeholder, style]}>
      {failedAttempt === attempt ? (
        <Icon
          name={isOffline ? 'cloud-offline-outline' : 'image-outline'}
          size={28}
          color="muted"
        />
      ) : (
        <Image
          source={source}
          accessibilityLabel={label}
          contentFit={contentFit}
          recyclingKey={url}
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: colors.track },
}));
