import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GridBlock } from './dayGridModel';
import { getDrawnEnd, MINUTES_PER_TEXT_LINE } from './dayLayout';
import { getFrame, type TimeScale } from './timeScale';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useClinicTimezone } from '../../store/hooks';
import { colors, MIN_TOUCH_SIZE, spacing, tones } from '../../styles';
import { toClinicTime } from '../../utils/clinicTime';
import { formatEventPeriod } from '../../utils/formatEventPeriod';
import { describeStatus } from '../Appointments';

type GridBlockViewProps = GridBlock & {
  scale: TimeScale;
  onOpenAppointment(appointmentId: string): void;
};

/** An appointment or a personal event. The block's fields are separate props, so a live update renders only changed blocks. */
export const GridBlockView = memo(function GridBlockViewContent({
  scale,
  onOpenAppointment,
  ...block
}: GridBlockViewProps) {
  const timezone = useClinicTimezone();
  const frame = {
    ...getFrame(scale, { start: block.start, end: getDrawnEnd(block) }),
    left: `${(100 * block.laneIndex) / block.laneCount}%`,
    width: `${100 / block.laneCount}%`,
  } as const;
  const lineCount = Math.floor(
    (getDrawnEnd(block) - block.start) / MINUTES_PER_TEXT_LINE,
  );

  if ('event' in block) {
    return (
      <View style={frame}>
        <BlockContent
          title={block.event.title}
          detail={formatEventPeriod(block.event, timezone)}
          palette={tones.neutral}
          lineCount={lineCount}
        />
      </View>
    );
  }
  const { id, customer, procedure_type, staff_name, start_at, status } =
    block.appointment;
  const progress =
    status === 'booked' ? null : describeStatus(block.appointment);
  const time = toClinicTime(start_at, timezone);
  const detail = [time, progress?.label, procedure_type]
    .filter(Boolean)
    .join(' · ');
  const slop = Math.max(0, (MIN_TOUCH_SIZE - frame.height) / 2);
  return (
    <Touchable
      aria-label={`${customer.name}, ${detail}, ${staff_name}`}
      hitSlop={{ top: slop, bottom: slop }}
      onPress={() => onOpenAppointment(id)}
      style={frame}
    >
      <BlockContent
        title={customer.name}
        detail={detail}
        palette={tones[progress?.tone ?? 'primary']}
        lineCount={lineCount}
      />
    </Touchable>
  );
});

interface BlockContentProps {
  title: string;
  detail: string;
  palette: { foreground: string; background: string };
  lineCount: number;
}

function BlockContent({
  title,
  detail,
  palette,
  lineCount,
}: BlockContentProps) {
  const isSingleLine = lineCount === 1;
  const detailText = (
    <Text
      variant="caption"
      color={palette.foreground}
      numberOfLines={Math.max(1, lineCount - 1)}
    >
      {detail}
    </Text>
  );
  return (
    <View
      style={[
        styles.content,
        {
          backgroundColor: palette.background,
          borderLeftColor: palette.foreground,
        },
      ]}
    >
      <Text variant="captionStrong" color={colors.text} numberOfLines={1}>
        {title}
        {isSingleLine && <> {detailText}</>}
      </Text>
      {!isSingleLine && detailText}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    marginHorizontal: 2,
    marginVertical: 1,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: 6,
    borderLeftWidth: 3,
    overflow: 'hidden',
  },
});
