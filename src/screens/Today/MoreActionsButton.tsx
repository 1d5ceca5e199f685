import { useTranslation } from 'react-i18next';

import { useBoardActions } from './BoardActions';
import { Button } from '../../components/Button';
import type { Visit } from '../../services/api';
import { useAppSelector } from '../../store/hooks';

export function MoreActionsButton({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { openDialog } = useBoardActions();
  const isPending = useAppSelector(state => visit.id in state.pendingVisits);
  return (
    <Button
      variant="text"
      icon="dots-horizontal"
      iconOnly
      label={t('today.card.actionFor', {
        action: t('today.card.moreActions'),
        name: visit.customer_name,
      })}
      disabled={isPending}
      onPress={() => openDialog({ kind: 'actions', visit })}
    />
  );
}
