import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NewPinForm } from './NewPinForm';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { TwoPanelLayout } from '../../components/TwoPanelLayout';
import { useHasLargePanel } from '../../components/useHasLargePanel';
import { signOut } from '../../services/api/signOut';
import { useAppDispatch, useProfile } from '../../store/hooks';
import { colors } from '../../styles';

export function PinSetupScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasLargePanel = useHasLargePanel();
  const { staff_id: staffId, display_name: name } = useProfile();
  const panel = (
    <View>
      <Text
        variant={hasLargePanel ? 'display' : 'section'}
        color={colors.onPrimary}
      >
        {t('lock.setup.greeting', { name })}
      </Text>
      <Text color={colors.onDarkSecondary} maxFontSizeMultiplier={1.3}>
        {t('lock.setup.explanation')}
      </Text>
    </View>
  );
  return (
    <TwoPanelLayout panel={panel}>
      <NewPinForm staffId={staffId} />
      <Button
        variant="text"
        label={t('access.account.signOut')}
        onPress={() => dispatch(signOut(staffId))}
      />
    </TwoPanelLayout>
  );
}
