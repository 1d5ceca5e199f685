import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignedView } from './SignedView';
import { SigningForm } from './SigningForm';
import { Button } from '../../../components/Button';
import { Logo } from '../../../components/Logo';
import { Text } from '../../../components/Text';
import type { ConsentDraft } from '../../../services/api';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { lockRestrictionChanged } from '../../../store/lockSlice';
import { signingEnded } from '../../../store/signingSlice';
import { colors, spacing, useLayout } from '../../../styles';
import { PinChallenge } from '../../Lock';

const LARGE_TEXT_SCALE = 1.4;

/** Replaces the navigator while the customer holds the tablet. Only the witness's PIN ends it. */
export function SigningScreen({ draft }: { draft: ConsentDraft }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const phase = useAppSelector(state => state.signing.phase);
  const isSigned = phase === 'signed';
  const { isCompact, isShort, pagePadding } = useLayout();
  const insets = useSafeAreaInsets();
  const [isTextLarge, setIsTextLarge] = useState(false);
  const [isExiting, setIsExiting] = useState(false);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    dispatch(lockRestrictionChanged(true));
    return () => {
      dispatch(lockRestrictionChanged(false));
    };
  }, [dispatch]);

  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right + pagePadding,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left + pagePadding,
  };
  return (
    <View style={[styles.screen, padding]}>
      <StatusBar barStyle="dark-content" />
      <View style={[styles.header, isShort && styles.shortHeader]}>
        <Logo />
        <Text
          variant={isCompact ? 'cardTitle' : 'section'}
          numberOfLines={2}
          style={styles.clinicName}
        >
          {draft.snapshot.clinic_name}
        </Text>
        {!isSigned && (
          <>
            <Button
              variant="outlined"
              icon="format-size"
              iconOnly={isCompact}
              label={t(
                isTextLarge
                  ? 'consent.signing.smallerText'
                  : 'consent.signing.largerText',
              )}
              onPress={() => setIsTextLarge(!isTextLarge)}
            />
            <Button
              variant="outlined"
              icon="lock-outline"
              iconOnly={isCompact}
              label={t('consent.signing.staffOnly')}
              disabled={phase === 'saving'}
              onPress={() => setIsExiting(true)}
            />
          </>
        )}
      </View>
      {isSigned ? (
        <SignedView draftId={draft.id} onExit={() => setIsExiting(true)} />
      ) : (
        <SigningForm
          snapshot={draft.snapshot}
          textScale={isTextLarge ? LARGE_TEXT_SCALE : 1}
        />
      )}
      {isExiting && (
        <PinChallenge
          title={t(
            isSigned ? 'consent.signing.exit' : 'consent.signing.exitUnsigned',
          )}
          onSuccess={() => dispatch(signingEnded())}
          onCancel={() => setIsExiting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  shortHeader: { paddingVertical: spacing.sm },
  clinicName: { flex: 1 },
});
