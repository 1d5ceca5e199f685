import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FullSizeImage } from './PhotoImage';
import {
  formatPhotoDate,
  formatPhotoLabel,
  type PhotoItem,
  type PhotoPair,
} from './photoItems';
import { SliderArea } from './SliderArea';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { useClinicToday } from '../../store/hooks';
import { colors, radius, shadows, spacing } from '../../styles';

const HANDLE_SIZE = 44;

function DateBadge({ item }: { item: PhotoItem }) {
  return (
    <Badge
      tone="primary"
      hasEdge={false}
      label={formatPhotoDate(item.taken_on, useClinicToday())}
    />
  );
}

export function SideBySideImages({
  pair,
  isStacked,
}: {
  pair: PhotoPair;
  isStacked: boolean;
}) {
  const today = useClinicToday();
  return (
    <View style={[styles.panes, !isStacked && styles.row]}>
      {pair.map(item => (
        <View
          key={item.id}
          role="group"
          aria-label={formatPhotoLabel(item, today)}
          style={styles.pane}
        >
          <FullSizeImage photoId={item.id} />
          <View style={styles.dates}>
            <DateBadge item={item} />
          </View>
        </View>
      ))}
    </View>
  );
}

/** Shows the earlier photo to the left of a movable divider, and the later one to its right. */
export function SliderImages({ pair: [earlier, later] }: { pair: PhotoPair }) {
  const { t } = useTranslation();
  const [percent, setPercent] = useState(50);
  const [width, setWidth] = useState(0);
  return (
    <SliderArea
      label={t('photos.compare.divider')}
      percent={percent}
      onChange={setPercent}
      style={styles.pane}
    >
      <View
        style={styles.fill}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <FullSizeImage key={later.id} photoId={later.id} />
        <View style={[styles.clip, { width: `${percent}%` }]}>
          <View style={[styles.fill, { width }]}>
            <FullSizeImage key={earlier.id} photoId={earlier.id} />
          </View>
        </View>
        <View style={[styles.divider, { left: `${percent}%` }]}>
          <View style={styles.handle}>
            <Icon name="arrow-left-right" color={colors.text} />
          </View>
        </View>
        <View style={styles.dates}>
          <DateBadge item={earlier} />
          <DateBadge item={later} />
        </View>
      </View>
    </SliderArea>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  panes: { flex: 1, gap: spacing.sm },
  pane: {
    flex: 1,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.photoBackground,
  },
  dates: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  clip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    overflow: 'hidden',
    backgroundColor: colors.photoBackground,
  },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  handle: {
    ...shadows.raised,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
});
