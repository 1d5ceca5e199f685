import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OpeningHoursEditor } from './OpeningHoursEditor';
import {
  DEFAULT_PERIOD,
  ISO_WEEKDAYS,
  listPeriods,
  type OpeningHoursValues,
} from './openingHoursForm';
import { SECTION_ICONS } from './sections';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsList } from '../../components/SettingsList';
import { StateView } from '../../components/StateView';
import { useListOpeningHoursQuery } from '../../services/api';
import { useClinicTimezone } from '../../store/hooks';

const WORKING_WEEK: OpeningHoursValues = {
  weekdays: [1, 2, 3, 4, 5],
  periods: [DEFAULT_PERIOD],
};

export function OpeningHoursSection() {
  const { t } = useTranslation();
  const timezone = useClinicTimezone();
  const query = useListOpeningHoursQuery();
  const [editedValues, setEditedValues] = useState<OpeningHoursValues>();
  const { data: week } = query;
  const days =
    week && ISO_WEEKDAYS.map(id => ({ id, periods: listPeriods(week, id) }));
  return (
    <>
      <SettingsList
        query={query}
        items={week?.length === 0 ? [] : days}
        header={
          <SectionHeader
            title={t('admin.openingHours.title')}
            description={t('admin.openingHours.description', {
              timezone: timezone.replace(/_/g, ' '),
            })}
          />
        }
        emptyState={
          <StateView
            icon={SECTION_ICONS.openingHours}
            title={t('admin.openingHours.emptyTitle')}
            message={t('admin.openingHours.emptyMessage')}
            action={{
              label: t('admin.openingHours.set'),
              icon: 'plus',
              onPress: () => setEditedValues(WORKING_WEEK),
            }}
          />
        }
        renderItem={({ id, periods }) => {
          const isOpen = periods.length > 0;
          return (
            <ListRow
              leading={
                <IconCircle
                  size={40}
                  icon={isOpen ? 'clock-outline' : 'weather-night'}
                  tone={isOpen ? 'primary' : 'neutral'}
                />
              }
              title={t(`admin.openingHours.weekdays.${id}`)}
              detail={
                isOpen
                  ? periods
                      .map(period => `${period.opens_at} – ${period.closes_at}`)
                      .join(', ')
                  : t('admin.openingHours.closed')
              }
              onPress={() => setEditedValues({ weekdays: [id], periods })}
            />
          );
        }}
      />
      {week && editedValues && (
        <OpeningHoursEditor
          week={week}
          initialValues={editedValues}
          onClose={() => setEditedValues(undefined)}
        />
      )}
    </>
  );
}
