import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UploadsSheet } from './UploadsSheet';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../store/hooks';
import {
  selectPendingUploads,
  selectUnreadableUploadIds,
  selectUnsentCount,
} from '../../store/uploadsSlice';
import {
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  tones,
  useLayout,
} from '../../styles';

/** The number of photos that the server does not have yet: an item in the rail, or a strip above the tabs. */
export function PendingUploadsIndicator() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  const unreadableCount = useAppSelector(selectUnreadableUploadIds).length;
  const count = useAppSelector(selectUnsentCount);
  const failedCount =
    unreadableCount +
    useAppSelector(
      state =>
        selectPendingUploads(state).filter(({ status }) => status === 'failed')
          .length,
    );
  const pending = t('photos.uploads.pending', { count });
  const label =
    failedCount > 0
      ? t('photos.uploads.pendingWithFailures', { pending, failedCount })
      : pending;
  const { foreground, background } =
    failedCount > 0 ? tones.error : tones.warning;
  return (
    <>
      {count > 0 && (
        <Touchable
          aria-label={label}
          onPress={() => setIsOpen(true)}
          style={[
            styles.indicator,
            isWide && styles.inRail,
            { backgroundColor: background },
          ]}
        >
          <Icon
            name={
              failedCount > 0 ? 'cloud-alert-outline' : 'cloud-upload-outline'
            }
            color={foreground}
          />
          <Text
            variant="button"
            color={foreground}
            maxFontSizeMultiplier={1.15}
          >
            {isWide ? count : label}
          </Text>
        </Touchable>
      )}
      {isOpen && <UploadsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
  inRail: { marginBottom: spacing.sm, borderRadius: radius.pill },
});
