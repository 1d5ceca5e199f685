import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SECTION_ICONS, type SectionName, SETUP_STEPS } from './sections';
import { useRemainingSetupStepCount } from './useAdminSummary';
import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsList } from '../../components/SettingsList';
import { Text } from '../../components/Text';
import { useGetAdminSummaryQuery } from '../../services/api';
import { spacing } from '../../styles';

/** Sections that a new clinic should visit, but can work without. */
const OPTIONAL_SECTIONS = ['procedureTypes', 'staff'] as const;

export interface SetupSectionProps {
  onOpenSection(name: SectionName): void;
}

export function SetupSection({ onOpenSection }: SetupSectionProps) {
  const { t } = useTranslation();
  const query = useGetAdminSummaryQuery();
  const remainingCount = useRemainingSetupStepCount();
  const { data: summary } = query;
  return (
    <SettingsList
      query={query}
      items={
        summary &&
        SETUP_STEPS.map(step => ({
          id: step.section,
          isDone: summary[step.flag],
        }))
      }
      header={
        <SectionHeader
          title={t('admin.setup.title')}
          description={
            remainingCount > 0
              ? t('admin.setup.remaining', { count: remainingCount })
              : t('admin.setup.complete')
          }
        />
      }
      footer={
        <>
          <Text variant="cardTitle" role="heading" style={styles.optionalTitle}>
            {t('admin.setup.optional')}
          </Text>
          {OPTIONAL_SECTIONS.map(name => (
            <ListRow
              key={name}
              leading={<IconCircle size={44} icon={SECTION_ICONS[name]} />}
              title={t(`admin.setup.steps.${name}.title`)}
              detail={t(`admin.setup.steps.${name}.detail`)}
              onPress={() => onOpenSection(name)}
            />
          ))}
        </>
      }
      renderItem={({ id, isDone }) => (
        <ListRow
          leading={
            <IconCircle
              size={44}
              icon={isDone ? 'check' : SECTION_ICONS[id]}
              tone={isDone ? 'success' : 'primary'}
            />
          }
          title={t(`admin.setup.steps.${id}.title`)}
          detail={t(`admin.setup.steps.${id}.detail`)}
          badges={
            isDone && <Badge tone="success" label={t('admin.setup.done')} />
          }
          onPress={() => onOpenSection(id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  optionalTitle: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
