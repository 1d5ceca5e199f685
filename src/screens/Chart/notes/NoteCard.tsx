import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useHasLargeText } from '../../../components/useHasLargeText';
import type { ChartNote } from '../../../services/api';
import {
  useAppSelector,
  usePermission,
  useProfile,
} from '../../../store/hooks';
import {
  colors,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useLayout,
} from '../../../styles';
import { joinFacts } from '../chartText';
import { useFormatInstant } from '../useFormatInstant';

export interface NoteAction {
  type: 'edit' | 'addendum' | 'history' | 'original';
  note: ChartNote;
}

interface NoteCardProps {
  note: ChartNote;
  hasDraft: boolean;
  onAction(action: NoteAction): void;
}

export const NoteCard = memo(({ note, hasDraft, onAction }: NoteCardProps) => {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const areActionsIconOnly = useHasLargeText() || isCompact;
  const formatInstant = useFormatInstant();
  const canWrite = usePermission('write_clinical_records');
  const isAuthor = useProfile().staff_id === note.author_id;
  const isEditable = useAppSelector(
    state =>
      isAuthor && state.clock.currentMinute < Date.parse(note.editable_until),
  );
  const time = formatInstant(note.created_at);
  const original = note.addendum_to;

  return (
    <Card role="article" style={styles.card}>
      <View style={styles.header}>
        <Avatar name={note.author_name} size={36} />
        <View style={styles.fill}>
          <Text variant="bodyStrong">{note.author_name}</Text>
          <Text variant="caption" color={colors.textSecondary}>
            {joinFacts(time, note.edited_at && t('chart.notes.edited'))}
          </Text>
        </View>
        <View style={styles.actions}>
          {note.edited_at && (
            <Button
              variant="text"
              icon="history"
              iconOnly={areActionsIconOnly}
              label={t('chart.notes.history')}
              accessibilityLabel={t('chart.notes.historyNamed', { time })}
              onPress={() => onAction({ type: 'history', note })}
            />
          )}
          {canWrite && (
            <Button
              variant="text"
              icon={isEditable ? 'pencil-outline' : 'note-plus-outline'}
              iconOnly={areActionsIconOnly}
              label={t(isEditable ? 'common.edit' : 'chart.notes.addAddendum')}
              accessibilityLabel={t(
                isEditable
                  ? 'chart.notes.editNamed'
                  : 'chart.notes.addAddendumNamed',
                { time },
              )}
              onPress={() =>
                onAction({ type: isEditable ? 'edit' : 'addendum', note })
              }
            />
          )}
        </View>
      </View>
      {original && (
        <Touchable
          onPress={() => onAction({ type: 'original', note })}
          style={styles.originalLink}
        >
          <Icon
            name="subdirectory-arrow-right"
            color={colors.onPrimaryContainer}
          />
          <Text
            variant="captionStrong"
            color={colors.onPrimaryContainer}
            style={styles.fill}
          >
            {t('chart.notes.addendumTo', {
              author: original.author_name,
              time: formatInstant(original.created_at),
            })}
          </Text>
          <Icon name="chevron-right" />
        </Touchable>
      )}
      <Text selectable>{note.body}</Text>
      {(hasDraft || note.addendum_count > 0) && (
        <View style={styles.badges}>
          {note.addendum_count > 0 && (
            <Badge
              tone="info"
              label={t('chart.notes.addendumCount', {
                count: note.addendum_count,
              })}
            />
          )}
          {hasDraft && <Badge tone="warning" label={t('chart.notes.draft')} />}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.md },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', marginRight: -spacing.sm },
  originalLink: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
});
