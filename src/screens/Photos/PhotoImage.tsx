import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import type { ImageDownload } from './useImageDownload';
import { usePhotoImage } from './usePhotoImage';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getErrorMessage } from '../../services/api';
import { useAppServices } from '../../services/AppServices';
import { useIsOffline } from '../../store/hooks';
import { colors, radius, spacing } from '../../styles';

interface ImageLayerProps {
  uri: string;
  resizeMode: 'cover' | 'contain';
  opacity?: number;
}

/** Fills its parent, whose label describes the picture. */
export function ImageLayer({ uri, resizeMode, opacity }: ImageLayerProps) {
  return (
    <View aria-hidden style={[styles.layer, { opacity }]}>
      <Image
        source={{ uri }}
        resizeMode={resizeMode}
        fadeDuration={0}
        style={styles.image}
      />
    </View>
  );
}

/** Give it `key={photoId}` wherever the photo can change. */
export function Thumbnail({ photoId }: { photoId: string }) {
  const { uri, error } = usePhotoImage(photoId, 'thumbnail');
  const errorIcon = useIsOffline() ? 'cloud-off-outline' : 'image-off-outline';
  if (uri) {
    return <ImageLayer uri={uri} resizeMode="cover" />;
  }
  return (
    <View style={[styles.layer, styles.placeholder]}>
      <Icon
        name={error ? errorIcon : 'image-outline'}
        size={28}
        color={colors.outline}
      />
    </View>
  );
}

/** Give it `key={photoId}` wherever the photo can change. */
export function FullSizeImage({ photoId }: { photoId: string }) {
  const { imageCache } = useAppServices();
  const image = usePhotoImage(photoId, 'image');
  return (
    <DownloadedImage
      {...image}
      previewUri={imageCache.getImage(photoId, 'thumbnail')}
    />
  );
}

/** A whole image on a dark surface, or the progress or failure of its download. */
export function DownloadedImage({
  uri,
  previewUri,
  error,
  retry,
}: ImageDownload & { previewUri?: string }) {
  const { t } = useTranslation();
  const displayedUri = uri ?? previewUri;
  return (
    <View style={styles.layer}>
      {displayedUri && <ImageLayer uri={displayedUri} resizeMode="contain" />}
      {!uri && !error && (
        <ActivityIndicator
          size="large"
          color={colors.onDarkAccent}
          aria-label={t('common.loading')}
        />
      )}
      {error !== undefined && (
        <View style={styles.error}>
          <Text
            variant="caption"
            color={colors.onPrimary}
            style={styles.centered}
          >
            {getErrorMessage(error)}
          </Text>
          <Button
            variant="onBand"
            label={t('common.tryAgain')}
            onPress={retry}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  image: { width: '100%', height: '100%' },
  placeholder: { backgroundColor: colors.surfaceVariant },
  error: {
    maxWidth: 320,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  centered: { textAlign: 'center' },
});
