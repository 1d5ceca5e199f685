import { useTranslation } from 'react-i18next';

import type { Option } from './OptionsDialog';
import { useListStaffQuery } from '../services/api';

/** The clinic's active staff, for a SelectField or an OptionsDialog. */
export function useStaffOptions(): Option<string>[] {
  const { t } = useTranslation();
  const { data: staff = [] } = useListStaffQuery();
  return staff.map(member => ({
    value: member.id,
    label: member.display_name,
    detail: t(`common.roles.${member.role}`),
  }));
}
