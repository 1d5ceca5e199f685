import { type RouteProp, useFocusEffect } from '@react-navigation/native';
import { type ComponentType, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { AuditLogSection } from './AuditLogSection';
import { DevicesSection } from './DevicesSection';
import { NextSetupStep } from './NextSetupStep';
import { OpeningHoursSection } from './OpeningHoursSection';
import { ProcedureTypesSection } from './ProcedureTypesSection';
import { RequestsSection } from './RequestsSection';
import { RoomsSection } from './RoomsSection';
import { SectionMenu } from './SectionMenu';
import { SECTION_NAMES, type SectionName } from './sections';
import { SetupSection, type SetupSectionProps } from './SetupSection';
import { StaffSection } from './StaffSection';
import { useRemainingSetupStepCount } from './useAdminSummary';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing, useLayout } from '../../styles';
import { ConsentTemplatesSection } from '../Consent';

const SECTIONS: Record<SectionName, ComponentType<SetupSectionProps>> = {
  setup: SetupSection,
  requests: RequestsSection,
  staff: StaffSection,
  devices: DevicesSection,
  rooms: RoomsSection,
  procedureTypes: ProcedureTypesSection,
  openingHours: OpeningHoursSection,
  consentTemplates: ConsentTemplatesSection,
  auditLog: AuditLogSection,
};

interface AdminScreenProps {
  route: RouteProp<{ Admin: { section: SectionName } | undefined }, 'Admin'>;
}

/** The menu beside a section on tablets, and one at a time on phones. */
export function AdminScreen({ route: { params } }: AdminScreenProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const needsSetup = useRemainingSetupStepCount() > 0;
  const [chosenName, setChosenName] = useState(params?.section);
  const defaultName = needsSetup ? 'setup' : 'requests';
  const shownName = isCompact ? chosenName : (chosenName ?? defaultName);
  const isMenuHidden = isCompact && chosenName !== undefined;
  const Section = shownName && SECTIONS[shownName];

  // Each link to a section passes a new params object, also if it names the same section.
  useEffect(() => {
    if (params) {
      setChosenName(params.section);
    }
  }, [params]);

  useFocusEffect(
    useCallback(() => {
      if (isMenuHidden) {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            setChosenName(undefined);
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [isMenuHidden]),
  );

  return (
    <Screen>
      {isMenuHidden ? (
        <Button
          variant="text"
          icon="arrow-left"
          label={t('common.tabs.Admin')}
          accessibilityLabel={t('admin.backToMenu')}
          onPress={() => setChosenName(undefined)}
          style={styles.back}
        />
      ) : (
        <ScreenHeader title={t('common.tabs.Admin')} />
      )}
      <View style={styles.panes}>
        {!isMenuHidden && (
          <SectionMenu
            names={SECTION_NAMES.filter(
              name => name !== 'setup' || needsSetup || name === shownName,
            )}
            selectedName={shownName}
            onSelect={setChosenName}
          />
        )}
        {shownName && Section && (
          <View style={styles.content}>
            <Section onOpenSection={setChosenName} />
            <NextSetupStep
              sectionName={shownName}
              onOpenSection={setChosenName}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: {
    alignSelf: 'flex-start',
    marginTop: spacing.md,
    paddingHorizontal: 0,
  },
  panes: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  content: { flex: 1 },
});
