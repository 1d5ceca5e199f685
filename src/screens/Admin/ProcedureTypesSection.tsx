import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProcedureTypeEditor } from './ProcedureTypeEditor';
import { SECTION_ICONS } from './sections';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsList } from '../../components/SettingsList';
import { StateView } from '../../components/StateView';
import {
  type ProcedureType,
  useListProcedureTypesQuery,
} from '../../services/api';

export function ProcedureTypesSection() {
  const { t } = useTranslation();
  const query = useListProcedureTypesQuery();
  const [editor, setEditor] = useState<{ procedureType?: ProcedureType }>();
  const addAction = {
    label: t('admin.procedureTypes.add'),
    icon: 'plus',
    onPress: () => setEditor({}),
  } as const;
  return (
    <>
      <SettingsList
        query={query}
        items={query.data}
        header={
          <SectionHeader
            title={t('admin.procedureTypes.title')}
            description={t('admin.procedureTypes.description')}
            action={query.data?.length ? addAction : undefined}
          />
        }
        emptyState={
          <StateView
            icon={SECTION_ICONS.procedureTypes}
            title={t('admin.procedureTypes.emptyTitle')}
            message={t('admin.procedureTypes.emptyMessage')}
            action={addAction}
          />
        }
        renderItem={procedureType => (
          <ListRow
            leading={
              <IconCircle size={40} icon={SECTION_ICONS.procedureTypes} />
            }
            title={procedureType.name}
            detail={t('common.minutes', {
              count: procedureType.default_duration_min,
            })}
            onPress={() => setEditor({ procedureType })}
          />
        )}
      />
      {editor && (
        <ProcedureTypeEditor
          procedureType={editor.procedureType}
          onClose={() => setEditor(undefined)}
        />
      )}
    </>
  );
}
