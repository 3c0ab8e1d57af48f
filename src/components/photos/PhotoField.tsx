import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, View } from 'react-native';

import { Photo } from './Photo';
import type { PhotoPicker } from './usePhotoPicker';
import { limits } from '../../domain/limits.generated';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Field } from '../form/Field';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type Props = { picker: PhotoPicker; errorKey?: string };

const THUMBNAIL_SIZE = 92;

const SOURCE_BUTTONS = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

export function PhotoField({ picker, errorKey }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { photoUrls, isImporting, errorCode } = picker;
  const limit = limits.MAX_PHOTOS;
  const isDenied = errorCode === 'cameraDenied' || errorCode === 'libraryDenied';
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void Linking.openSettings(),
  };

  return (
    <Field
      label={t('activityForm.photos.label', { number: photoUrls.length, limit })}
      errorKey={errorKey}
    >
      {(photoUrls.length > 0 || isImporting) && (
        <View style={styles.grid}>
          {photoUrls.map((url, index) => (
            <View key={url}>
              <Photo
                url={url}
                label={t('activityForm.photos.photo', { number: index + 1 })}
                style={styles.thumbnail}
              />
              <Touchable
                aria-label={t('activityForm.photos.remove', { number: index + 1 })}
                disabled={isImporting}
                onPress={() => picker.removePhoto(url)}
                style={styles.removeButton}
              >
                <View style={styles.removeIcon}>
                  <Icon name="close" size={16} color="onFill" />
                </View>
              </Touchable>
            </View>
          ))}
          {isImporting && (
            <View style={[styles.thumbnail, styles.placeholder]}>
              <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
            </View>
          )}
        </View>
      )}
      {photoUrls.length < limit && (
        <ButtonRow>
          {SOURCE_BUTTONS.map(({ source, icon }) => (
            <Button
              key={source}
              variant="secondary"
              icon={icon}
              label={t(`activityForm.photos.${source}`)}
              disabled={isImporting}
              onPress={() => void picker.addPhotos(source)}
            />
          ))}
        </ButtonRow>
      )}
      {errorCode && (
        <Banner
          tone="warning"
          icon={isDenied ? 'lock-closed-outline' : 'alert-circle-outline'}
          message={t(`activityForm.photos.${errorCode}`, { limit })}
          action={isDenied ? settingsAction : undefined}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.field },
  placeholder: { justifyContent: 'center', backgroundColor: colors.track },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.toast },
}));
