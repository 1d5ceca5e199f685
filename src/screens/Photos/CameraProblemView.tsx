import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { CameraProblem } from './useCamera';
import { Card } from '../../components/Card';
import { StateView } from '../../components/StateView';
import { useAppServices } from '../../services/AppServices';

interface CameraProblemViewProps {
  problem: CameraProblem;
  onRetry(): void;
  onOpenLibrary(): void;
}

export function CameraProblemView({
  problem,
  onRetry,
  onOpenLibrary,
}: CameraProblemViewProps) {
  const { t } = useTranslation();
  const { device } = useAppServices();
  const actions = {
    denied: {
      label: t('photos.openSettings'),
      icon: 'cog-outline',
      onPress: device.openSettings,
    },
    no_camera: {
      label: t('photos.import.title'),
      icon: 'image-multiple-outline',
      onPress: onOpenLibrary,
    },
    camera_failed: {
      label: t('common.tryAgain'),
      icon: 'refresh',
      onPress: onRetry,
    },
  } as const;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card>
        <StateView
          icon="camera-off-outline"
          tone="warning"
          title={t(`photos.cameraProblems.${problem}.title`)}
          message={t(`photos.cameraProblems.${problem}.message`)}
          action={actions[problem]}
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
