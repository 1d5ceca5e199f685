import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import type { Visit } from '../../services/api';
import { colors } from '../../styles';

export function StaffLabel({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const unassignedKey =
    visit.status === 'waiting' ? 'today.anyClinician' : 'today.card.noStaff';
  return (
    <Text variant="caption" color={colors.textSecondary} numberOfLines={1}>
      {visit.staff_name ?? t(unassignedKey)}
    </Text>
  );
}
