import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { formatPhotoDate, type PhotoFilter } from './photoItems';
import { OptionsDialog } from '../../components/OptionsDialog';
import { Pill } from '../../components/Pill';
import { useGetPhotoFilterOptionsQuery } from '../../services/api';
import { useClinicToday } from '../../store/hooks';
import { spacing } from '../../styles';

const KINDS = [undefined, 'procedure', 'progress'] as const;

interface PhotoFiltersProps {
  customerId: string;
  filter: PhotoFilter;
  onChange(filter: PhotoFilter): void;
}

export function PhotoFilters({
  customerId,
  filter,
  onChange,
}: PhotoFiltersProps) {
  const { t } = useTranslation();
  const today = useClinicToday();
  const { currentData: options } = useGetPhotoFilterOptionsQuery({
    id: customerId,
  });
  const [openField, setOpenField] = useState<'date' | 'bodyArea'>();

  const dialogs = {
    date: {
      title: t('photos.filters.date'),
      options: [
        { value: null, label: t('photos.filters.anyDate') },
        ...(options?.dates ?? []).map(value => ({
          value,
          label: formatPhotoDate(value, today),
        })),
      ],
    },
    bodyArea: {
      title: t('photos.fields.bodyArea'),
      options: [
        { value: null, label: t('photos.filters.anyArea') },
        ...(options?.body_areas ?? []).map(value => ({ value, label: value })),
      ],
    },
  };

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pills}
      >
        {KINDS.map(kind => (
          <Pill
            key={kind ?? 'all'}
            label={kind ? t(`photos.kinds.${kind}`) : t('photos.filters.all')}
            selected={filter.kind === kind}
            onPress={() => onChange({ ...filter, kind })}
          />
        ))}
        <Pill
          icon="calendar-outline"
          label={
            filter.date
              ? formatPhotoDate(filter.date, today)
              : t('photos.filters.anyDate')
          }
          onPress={() => setOpenField('date')}
        />
        <Pill
          icon="human"
          label={filter.bodyArea ?? t('photos.filters.anyArea')}
          onPress={() => setOpenField('bodyArea')}
        />
      </ScrollView>
      {openField && (
        <OptionsDialog<string | null>
          {...dialogs[openField]}
          selectedValue={filter[openField] ?? null}
          onSelect={value =>
            onChange({ ...filter, [openField]: value ?? undefined })
          }
          onClose={() => setOpenField(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pills: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
});
