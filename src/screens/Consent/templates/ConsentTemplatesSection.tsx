import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateEditor } from './TemplateEditor';
import { TemplateSheet } from './TemplateSheet';
import { Badge } from '../../../components/Badge';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SettingsList } from '../../../components/SettingsList';
import { StateView } from '../../../components/StateView';
import {
  type ConsentTemplate,
  useListConsentTemplatesQuery,
} from '../../../services/api';
import { useIsOffline } from '../../../store/hooks';

export function ConsentTemplatesSection() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = useListConsentTemplatesQuery();
  const [selectedId, setSelectedId] = useState<string>();
  const [isEditing, setIsEditing] = useState(false);
  const templates = query.data;
  const selectedTemplate = templates?.find(({ id }) => id === selectedId);
  const createAction = {
    label: t('consent.templates.create'),
    icon: 'plus',
    disabled: isOffline,
    onPress: () => setIsEditing(true),
  } as const;

  function renderBadge({ active, unreadable }: ConsentTemplate) {
    if (!active) {
      return <Badge tone="neutral" label={t('consent.templates.inactive')} />;
    }
    return (
      unreadable && (
        <Badge tone="error" label={t('consent.templates.unreadable')} />
      )
    );
  }

  return (
    <>
      <SettingsList
        query={query}
        items={templates}
        header={
          <SectionHeader
            title={t('consent.templates.title')}
            description={t('consent.templates.description')}
            action={templates?.length ? createAction : undefined}
          />
        }
        emptyState={
          <StateView
            icon="file-sign"
            title={t('consent.templates.emptyTitle')}
            message={t('consent.templates.empty')}
            action={createAction}
          />
        }
        renderItem={item => (
          <ListRow
            title={item.title}
            detail={t('consent.templates.detail', {
              version: item.version,
              count: item.required_checks.length,
            })}
            leading={
              <IconCircle
                icon="file-sign"
                tone={item.active ? 'primary' : 'neutral'}
                size={40}
              />
            }
            badges={renderBadge(item)}
            onPress={() => setSelectedId(item.id)}
          />
        )}
      />
      {isEditing && (
        <TemplateEditor
          template={selectedTemplate}
          onClose={() => setIsEditing(false)}
        />
      )}
      {!isEditing && selectedTemplate && (
        <TemplateSheet
          template={selectedTemplate}
          onEdit={() => setIsEditing(true)}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}
