import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildDraftKey, type NoteDraft } from './noteDrafts';
import { useNoteForm } from './useNoteForm';
import { useStoredDraft } from './useStoredDraft';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { InputBox } from '../../../components/InputBox';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { Text } from '../../../components/Text';
import { useProfile } from '../../../store/hooks';
import { colors, spacing } from '../../../styles';

interface ComposerFormProps {
  customerId: string;
  draftKey: string;
  draft: NoteDraft | null;
  onSaved(): void;
}

function ComposerForm(props: ComposerFormProps) {
  const { t } = useTranslation();
  const { bodyField, saveAction, error, draftHint, reloadNote } =
    useNoteForm(props);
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
      <ErrorNotice
        error={error}
        onRetry={saveAction.onPress}
        onReload={reloadNote}
      />
      <OfflineNotice />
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

/** The form for a new note. Each saved note remounts it, which gives the next note a new ID. */
export function NoteComposer({ customerId }: { customerId: string }) {
  const draftKey = buildDraftKey(useProfile().staff_id, customerId);
  const draft = useStoredDraft(draftKey);
  const [savedCount, setSavedCount] = useState(0);
  return draft === undefined ? null : (
    <ComposerForm
      key={savedCount}
      customerId={customerId}
      draftKey={draftKey}
      draft={savedCount === 0 ? draft : null}
      onSaved={() => setSavedCount(savedCount + 1)}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hint: { flex: 1 },
});
