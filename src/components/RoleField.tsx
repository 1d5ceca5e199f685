import { useTranslation } from 'react-i18next';

import { SelectField } from './SelectField';
import type { Role } from '../services/api';

const ROLES: Role[] = ['coordinator', 'nurse', 'clinician', 'admin'];

interface RoleFieldProps {
  value: Role | undefined;
  onChange(role: Role): void;
  error?: string;
}

/** Chooses a role, and says what each one may do. */
export function RoleField(props: RoleFieldProps) {
  const { t } = useTranslation();
  return (
    <SelectField
      {...props}
      label={t('requests.role')}
      hint={props.value && t(`requests.roleDetails.${props.value}`)}
      options={ROLES.map(role => ({
        value: role,
        label: t(`common.roles.${role}`),
        detail: t(`requests.roleDetails.${role}`),
      }))}
    />
  );
}
