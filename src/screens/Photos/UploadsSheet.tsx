import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Thumbnail } from './PhotoImage';
import { formatBodyArea } from './photoItems';
import { UnreadableUploadsNotice } from './UnreadableUploadsNotice';
import { UploadControls } from './UploadControls';
import { Sheet } from '../../components/Sheet';
import { StateView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import {
  selectPendingUploads,
  selectUnreadableUploadIds,
  type Upload,
} from '../../store/uploadsSlice';
import { colors, radius, spacing } from '../../styles';

function renderUpload({ item: { details, customerName } }: { item: Upload }) {
  return (
    <View style={styles.row}>
      <View style={styles.thumbnail}>
        <Thumbnail photoId={details.id} />
      </View>
      <View style={styles.details}>
        <Text variant="cardTitle" numberOfLines={3}>
          {customerName}
        </Text>
        <Text variant="caption" color={colors.textSecondary}>
          {formatBodyArea(details.body_area)}
        </Text>
        <UploadControls photoId={details.id} />
      </View>
    </View>
  );
}

export function UploadsSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const uploads = useAppSelector(selectPendingUploads);
  const unreadableIds = useAppSelector(selectUnreadableUploadIds);
  return (
    <Sheet
      title={t('photos.uploads.title')}
      isScrollable={false}
      onClose={onClose}
    >
      {uploads.length + unreadableIds.length === 0 ? (
        <StateView
          icon="cloud-check-outline"
          tone="success"
          title={t('photos.uploads.allDone')}
        />
      ) : (
        <FlatList
          data={uploads}
          ListHeaderComponent={
            <View style={styles.header}>
              <Text color={colors.textSecondary}>
                {t('photos.uploads.explanation')}
              </Text>
              {unreadableIds.length > 0 && (
                <UnreadableUploadsNotice photoIds={unreadableIds} />
              )}
            </View>
          }
          keyExtractor={upload => upload.details.id}
          renderItem={renderUpload}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.lg },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  thumbnail: {
    width: 72,
    height: 80,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  details: { flex: 1 },
});
