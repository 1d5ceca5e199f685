import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type SectionName, SETUP_STEPS } from './sections';
import { useAdminSummary } from './useAdminSummary';
import { Button } from '../../components/Button';
import { spacing } from '../../styles';

interface NextSetupStepProps {
  sectionName: SectionName;
  onOpenSection(name: SectionName): void;
}

/** Leads from the section of a completed setup step to the first step that remains, and after the last one to the overview. */
export function NextSetupStep({
  sectionName,
  onOpenSection,
}: NextSetupStepProps) {
  const { t } = useTranslation();
  const summary = useAdminSummary();
  const currentStep = SETUP_STEPS.find(step => step.section === sectionName);
  const nextStep = SETUP_STEPS.find(step => !summary?.[step.flag]);
  const [isSettingUp, setIsSettingUp] = useState(false);
  if (summary && nextStep && !isSettingUp) {
    setIsSettingUp(true);
  }
  if (!isSettingUp || !currentStep || !summary?.[currentStep.flag]) {
    return null;
  }

  function finishSetup() {
    setIsSettingUp(false);
    onOpenSection('setup');
  }

  const action = nextStep
    ? {
        label: t('admin.setup.next', {
          step: t(`admin.setup.steps.${nextStep.section}.title`),
        }),
        onPress: () => onOpenSection(nextStep.section),
      }
    : { label: t('admin.setup.finish'), onPress: finishSetup };
  return (
    <Button
      {...action}
      variant="tonal"
      icon="arrow-right"
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // The horizontal margin equals that of SettingsList's cards.
  button: {
    marginHorizontal: 2,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
  },
});
