import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FullScreenOverlay } from './FullScreenOverlay';
import { DownloadedImage } from './PhotoImage';
import { useImageDownload } from './useImageDownload';
import { ZoomableImage } from './ZoomableImage';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { downloadAttachmentImage } from '../../services/uploads/loadImages';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../styles';

interface DesktopAttachmentProps {
  procedureRecordId: string;
  attachmentKey: string;
}

function AttachmentImage({
  procedureRecordId,
  attachmentKey,
}: DesktopAttachmentProps) {
  const loadImage = useCallback(
    (signal: AbortSignal) =>
      downloadAttachmentImage(procedureRecordId, attachmentKey, signal),
    [procedureRecordId, attachmentKey],
  );
  const image = useImageDownload(loadImage);
  return image.uri ? (
    <ZoomableImage>
      <DownloadedImage {...image} />
    </ZoomableImage>
  ) : (
    <View style={styles.fill}>
      <DownloadedImage {...image} />
    </View>
  );
}

/** A file that the desktop program attached. It has no photo record, and so no thumbnail or details. */
export function DesktopAttachment(props: DesktopAttachmentProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const fileName = props.attachmentKey.replace(/^.*[\\/]/, '');
  return (
    <>
      <Touchable
        aria-label={fileName}
        onPress={() => setIsOpen(true)}
        style={styles.file}
      >
        <Icon name="file-image-outline" color={colors.textSecondary} />
        <Text numberOfLines={1} style={styles.fileName}>
          {fileName}
        </Text>
      </Touchable>
      {isOpen && (
        <FullScreenOverlay
          label={fileName}
          title={fileName}
          subtitle={t('photos.attachments.desktopFile')}
          onClose={() => setIsOpen(false)}
        >
          <AttachmentImage {...props} />
        </FullScreenOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  file: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { flex: 1 },
  fileName: { flexShrink: 1 },
});
