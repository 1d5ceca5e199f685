import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { formatPhotoDate, type PhotoFilter } from './photoItems';
import type { IconName } from '../../components/Icon';
import { OptionsDialog } from '../../components/OptionsDialog';
import { Pill } from '../../components/Pill';
import { useGetPhotoFilterOptionsQuery } from '../../services/api';
import { useClinicToday } from '../../store/hooks';
import { spacing, useLayout } from '../../styles';

const KINDS = [undefined, 'procedure', 'progress'] as const;

interface FilterPillProps {
  icon: IconName;
  label: string;
  /** Replaces `label` while the filter is set. */
  valueLabel: string | undefined;
  onOpen(): void;
  onClear(): void;
}

function FilterPill({
  icon,
  label,
  valueLabel,
  onOpen,
  onClear,
}: FilterPillProps) {
  return valueLabel === undefined ? (
    <Pill icon={icon} label={label} onPress={onOpen} />
  ) : (
    <Pill
      icon="close"
      label={valueLabel}
      selected
      isCheckbox
      onPress={onClear}
    />
  );
}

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
  const { isCompact, isShort, pagePadding } = useLayout();
  // Extends the row over the page padding, so that its last pill is partly visible.
  const overflowWidth = isCompact && !isShort ? pagePadding : 0;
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
        style={{ marginHorizontal: -overflowWidth }}
        contentContainerStyle={[
          styles.pills,
          { paddingHorizontal: overflowWidth },
        ]}
      >
        {KINDS.map(kind => (
          <Pill
            key={kind ?? 'all'}
            label={kind ? t(`photos.kinds.${kind}`) : t('photos.filters.all')}
            selected={filter.kind === kind}
            onPress={() => onChange({ ...filter, kind })}
          />
        ))}
        <FilterPill
          icon="calendar-outline"
          label={t(
            isCompact ? 'photos.filters.date' : 'photos.filters.anyDate',
          )}
          valueLabel={filter.date && formatPhotoDate(filter.date, today)}
          onOpen={() => setOpenField('date')}
          onClear={() => onChange({ ...filter, date: undefined })}
        />
        <FilterPill
          icon="human"
          label={t(
            isCompact ? 'photos.filters.area' : 'photos.filters.anyArea',
          )}
          valueLabel={filter.bodyArea}
          onOpen={() => setOpenField('bodyArea')}
          onClear={() => onChange({ ...filter, bodyArea: undefined })}
        />
      </ScrollView>
      {openField && (
        <OptionsDialog<string | null>
          {...dialogs[openField]}
          selectedValue={null}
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
