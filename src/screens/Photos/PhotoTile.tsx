import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from './PhotoImage';
import { formatBodyArea, formatPhotoLabel, type PhotoItem } from './photoItems';
import { UploadBadge, UploadIcon, useUploadStatus } from './UploadBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHasLargeText } from '../../components/useHasLargeText';
import { useClinicToday } from '../../store/hooks';
import { colors, radius, spacing } from '../../styles';

interface PhotoTileProps {
  item: PhotoItem;
  /** A number of points, or an equal share of its row if omitted. */
  width?: number;
  hasCaption?: boolean;
  isSelected?: boolean;
  /** Makes the tile a checkbox. */
  isSelecting?: boolean;
  onPress(item: PhotoItem): void;
}

function PhotoTileContent({
  item,
  width,
  hasCaption = false,
  isSelected = false,
  isSelecting = false,
  onPress,
}: PhotoTileProps) {
  const label = formatPhotoLabel(item, useClinicToday());
  const uploadStatus = useUploadStatus(item.id);
  const UploadMarker =
    useHasLargeText() && !hasCaption ? UploadIcon : UploadBadge;
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      aria-label={uploadStatus ? `${uploadStatus.label}, ${label}` : label}
      onPress={() => onPress(item)}
      style={width === undefined ? styles.fill : { width }}
    >
      <View>
        <View style={styles.frame}>
          <Thumbnail key={item.id} photoId={item.id} />
          {uploadStatus && <UploadMarker {...uploadStatus} />}
        </View>
        {isSelected && <View style={styles.selection} />}
      </View>
      {hasCaption && (
        <Text
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={2}
          style={styles.caption}
        >
          {formatBodyArea(item.body_area)}
        </Text>
      )}
    </Touchable>
  );
}

export const PhotoTile = memo(PhotoTileContent);

interface PhotoRowProps extends Pick<
  PhotoTileProps,
  'hasCaption' | 'isSelecting' | 'onPress'
> {
  items: PhotoItem[];
  columnCount: number;
  selectedIds?: string[];
}

export function PhotoRow({
  items,
  columnCount,
  selectedIds,
  ...tileProps
}: PhotoRowProps) {
  return (
    <View style={styles.row}>
      {items.map(item => (
        <PhotoTile
          key={item.id}
          {...tileProps}
          item={item}
          isSelected={selectedIds?.includes(item.id)}
        />
      ))}
      {Array.from({ length: columnCount - items.length }, (_, index) => (
        <View key={index} style={styles.fill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1, minWidth: 0 },
  frame: {
    aspectRatio: 0.9,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: 6,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  selection: {
    position: 'absolute',
    inset: -5,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radius.control + 5,
  },
  caption: { marginTop: 6 },
});
