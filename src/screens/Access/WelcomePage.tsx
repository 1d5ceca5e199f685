import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { TwoPanelLayout } from '../../components/TwoPanelLayout';
import { useHasLargePanel } from '../../components/useHasLargePanel';
import { useAppSelector } from '../../store/hooks';
import { colors } from '../../styles';

interface WelcomePageProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of the device gate, sign-in and access request. */
export function WelcomePage({ title, message, children }: WelcomePageProps) {
  const { t } = useTranslation();
  const hasLargePanel = useHasLargePanel();
  const clinicName = useAppSelector(state => state.session.approvedClinicName);
  const panel = (
    <View>
      <Text
        variant={hasLargePanel ? 'display' : 'section'}
        color={colors.onPrimary}
      >
        {clinicName ?? t('access.tagline')}
      </Text>
      {hasLargePanel && (
        <Text color={colors.onDarkSecondary}>{t('access.taglineDetail')}</Text>
      )}
    </View>
  );
  return (
    <TwoPanelLayout panel={panel}>
      <View>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color={colors.textSecondary}>{message}</Text>
      </View>
      {children}
    </TwoPanelLayout>
  );
}
