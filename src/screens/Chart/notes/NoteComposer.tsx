import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildDraftKey, type NoteDraft } from './noteDrafts';
import { NoteErrorNotice } from './NoteErrorNotice';
import { useNoteForm } from './useNoteForm';
import { useStoredDraft } from './useStoredDraft';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { InputBox } from '../../../components/InputBox';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useIsOffline, useProfile } from '../../../store/hooks';
import { colors, spacing } from '../../../styles';

interface ComposerFormProps {
  customerId: string;
  draftKey: string;
  draft: NoteDraft | null;
  /** Starts another note, which is blank without `draft`. */
  onReset(draft: NoteDraft | null): void;
}

function ComposerForm({ onReset, ...props }: ComposerFormProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { bodyField, saveAction, error, draftHint, reloadNote } = useNoteForm({
    ...props,
    onSaved: () => onReset(null),
  });
  const { error: bodyError, ...inputProps } = bodyField;
  return (
    <Card style={styles.card}>
      <InputBox
        {...inputProps}
        label={t('chart.notes.label')}
        placeholder={t('chart.notes.placeholder')}
        isInvalid={Boolean(bodyError)}
      />
      {bodyError && <Notice message={bodyError} />}
      <NoteErrorNotice
        error={error}
        onRetry={saveAction.onPress}
        onReload={reloadNote}
        lateEditAction={{
          label: t('chart.notes.useAsNewNote'),
          onPress: () => onReset({ body: bodyField.value }),
        }}
      />
      {isOffline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={t('chart.notes.offline')}
        />
      )}
      <View style={styles.footer}>
        <Text
          variant="caption"
          color={colors.textSecondary}
          style={styles.hint}
        >
          {draftHint}
        </Text>
        <Button {...saveAction} label={t('chart.notes.save')} />
      </View>
    </Card>
  );
}

/** The form for a new note. Each reset remounts it, which gives the next note a new ID. */
export function NoteComposer({ customerId }: { customerId: string }) {
  const draftKey = buildDraftKey(useProfile().staff_id, customerId);
  const storedDraft = useStoredDraft(draftKey);
  const [resetCount, setResetCount] = useState(0);
  const [resetDraft, setResetDraft] = useState<NoteDraft | null>(null);

  function resetForm(draft: NoteDraft | null) {
    setResetDraft(draft);
    setResetCount(resetCount + 1);
  }

  return storedDraft === undefined ? null : (
    <ComposerForm
      key={resetCount}
      customerId={customerId}
      draftKey={draftKey}
      draft={resetCount === 0 ? storedDraft : resetDraft}
      onReset={resetForm}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hint: { flex: 1 },
});
