import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CredentialPrompt } from './CredentialPrompt';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useProfile } from '../../store/hooks';
import { colors, radius, spacing, useLayout } from '../../styles';

interface PinChallengeProps {
  title: string;
  onSuccess(): void;
  onCancel(): void;
}

/** Checks the active staff member's PIN, then their password. It never ends their session. */
export function PinChallenge({
  title,
  onSuccess,
  onCancel,
}: PinChallengeProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { isShort } = useLayout();
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      actions={
        <Button
          variant="outlined"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      }
    >
      <View style={[styles.prompt, isShort && styles.shortPrompt]}>
        <CredentialPrompt
          profile={profile}
          message={t('lock.pin.ownerOnly', { name: profile.display_name })}
          keepsSession
          onSuccess={onSuccess}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The pad's white keys need the page's tint behind them.
  prompt: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  shortPrompt: { gap: spacing.sm, paddingVertical: spacing.xs },
});
