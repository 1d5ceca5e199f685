import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StartConsentFields } from './StartConsentFields';
import { useStartConsentForm } from './useStartConsentForm';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { QueryFallback } from '../../../components/QueryFallback';
import { Sheet } from '../../../components/Sheet';
import { StateView } from '../../../components/StateView';
import { Text } from '../../../components/Text';
import {
  useGetCustomerQuery,
  useListConsentTemplatesQuery,
} from '../../../services/api';
import { useIsOffline, usePermission } from '../../../store/hooks';
import { colors } from '../../../styles';
import { formatCharacters } from '../formatting';
import { TemplateEditor } from '../templates/TemplateEditor';

interface StartConsentSheetProps {
  customerId: string;
  procedureName?: string;
  onClose(): void;
}

/** Prepares a document and enters signing mode, which unmounts this sheet with the navigator. */
export function StartConsentSheet({
  customerId,
  procedureName = '',
  onClose,
}: StartConsentSheetProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isAdministrator = usePermission('administer');
  const customerQuery = useGetCustomerQuery({ id: customerId });
  const templatesQuery = useListConsentTemplatesQuery();
  const customer = customerQuery.currentData;
  const templates = templatesQuery.data?.filter(template => template.active);
  const { form, rolesToSpell, unprintableCharacters, error } =
    useStartConsentForm({
      customerId,
      customerName: customer?.name,
      procedureName,
      onlyTemplateId: templates?.length === 1 ? templates[0]?.id : undefined,
    });
  const [isCreatingTemplate, setIsCreatingTemplate] = useState(false);
  const title = t('consent.start.title');

  if (isCreatingTemplate) {
    return <TemplateEditor onClose={() => setIsCreatingTemplate(false)} />;
  }
  if (!customer || !templates) {
    return (
      <Sheet title={title} isScrollable={false} onClose={onClose}>
        <QueryFallback query={customer ? templatesQuery : customerQuery} />
      </Sheet>
    );
  }
  if (templates.length === 0) {
    const createAction = {
      label: t('consent.templates.create'),
      icon: 'plus',
      disabled: isOffline,
      onPress: () => setIsCreatingTemplate(true),
    } as const;
    const closeAction = { label: t('common.close'), onPress: onClose };
    return (
      <Sheet title={title} isScrollable={false} onClose={onClose}>
        <StateView
          icon="file-sign"
          title={t('consent.templates.emptyTitle')}
          message={t(
            isAdministrator ? 'consent.templates.empty' : 'consent.start.empty',
          )}
          action={isAdministrator ? createAction : closeAction}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      isDirty={
        form.values.name !== '' ||
        rolesToSpell.some(role => form.values[role] !== '')
      }
      action={{
        label: t('consent.start.submit'),
        onPress: form.submitForm,
        disabled: isOffline,
        loading: form.isSubmitting,
      }}
      notice={
        <>
          {unprintableCharacters.length > 0 && (
            <Notice
              message={t('consent.start.unprintableForm', {
                characters: formatCharacters(unprintableCharacters),
              })}
            />
          )}
          {isOffline ? (
            <OfflineNotice />
          ) : (
            <ErrorNotice error={error} onRetry={form.submitForm} />
          )}
        </>
      }
    >
      <StartConsentFields
        form={form}
        customer={customer}
        templates={templates}
        rolesToSpell={rolesToSpell}
      />
      <Text variant="caption" color={colors.textSecondary}>
        {t('consent.start.hint')}
      </Text>
    </Sheet>
  );
}
