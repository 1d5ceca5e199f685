import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TemplatePreview } from './TemplatePreview';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { Sheet } from '../../../components/Sheet';
import {
  type ConsentTemplate,
  useSetConsentTemplateActiveMutation,
} from '../../../services/api';
import { useIsOffline } from '../../../store/hooks';
import { spacing } from '../../../styles';

interface TemplateSheetProps {
  template: ConsentTemplate;
  onEdit(): void;
  onClose(): void;
}

/** A template's preview, with the actions to edit and to deactivate it. */
export function TemplateSheet({
  template,
  onEdit,
  onClose,
}: TemplateSheetProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [setActive, { error, isLoading }] =
    useSetConsentTemplateActiveMutation();
  const toggleActive = () =>
    setActive({
      id: template.id,
      'If-Unmodified-Since': template.updated_at,
      body: { active: !template.active },
    });
  return (
    <Sheet
      title={t('consent.editor.preview')}
      onClose={onClose}
      action={{
        label: t('common.edit'),
        onPress: onEdit,
        disabled: isOffline || isLoading,
      }}
      notice={
        isOffline ? (
          <OfflineNotice />
        ) : (
          <ErrorNotice error={error} onRetry={toggleActive} />
        )
      }
    >
      <View style={styles.status}>
        <Badge
          tone={template.active ? 'success' : 'neutral'}
          label={t(
            template.active
              ? 'consent.templates.active'
              : 'consent.templates.inactive',
          )}
        />
        <Badge
          tone="neutral"
          hasEdge={false}
          label={t('consent.templates.version', { version: template.version })}
        />
        <Button
          variant={template.active ? 'dangerText' : 'text'}
          label={t(
            template.active
              ? 'consent.templates.deactivate'
              : 'consent.templates.activate',
          )}
          disabled={isOffline}
          loading={isLoading}
          onPress={toggleActive}
          style={styles.toggle}
        />
      </View>
      {template.unreadable && (
        <Notice message={t('consent.templates.unreadableMessage')} />
      )}
      <TemplatePreview template={template} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  toggle: { marginLeft: 'auto' },
});
