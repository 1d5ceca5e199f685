import { useTranslation } from 'react-i18next';

import { AlertsNotice } from './AlertsNotice';
import { useBoardActions } from './BoardActions';
import { isRemovedByUndo, selectCanUndo, undoVisitStep } from './visitCommands';
import { OfflineNotice } from '../../components/OfflineNotice';
import { type Option, OptionsDialog } from '../../components/OptionsDialog';
import type { Visit } from '../../services/api';
import { isInBuilding } from '../../store/boardSlice';
import {
  useAppDispatch,
  useAppSelector,
  useIsOffline,
} from '../../store/hooks';

interface VisitAction extends Omit<Option<string>, 'value'> {
  run(): void;
}

function useWriteActions(visit: Visit): VisitAction[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openDialog, moveToStatus } = useBoardActions();
  const canUndo = useAppSelector(state => selectCanUndo(state, visit));
  const { status, appointment_id: appointmentId } = visit;
  const actions: VisitAction[] = [];

  if (status === 'waiting') {
    actions.push({
      icon: 'play-outline',
      label: t('today.steps.in_progress'),
      run: () => moveToStatus(visit, 'in_progress'),
    });
  }
  if (isInBuilding(visit)) {
    actions.push(
      {
        icon: 'exit-to-app',
        label: t('today.steps.discharged'),
        run: () => moveToStatus(visit, 'discharged'),
      },
      {
        icon: 'map-marker-outline',
        label: t('today.actions.changeRoom'),
        run: () => openDialog({ kind: 'room', visit, status }),
      },
    );
  }
  actions.push(
    {
      icon: 'account-switch-outline',
      label: t('today.actions.changeStaff'),
      run: () => openDialog({ kind: 'staff', visit }),
    },
    {
      icon: 'draw-pen',
      label: t('today.actions.collectConsent'),
      run: () => openDialog({ kind: 'consent', visit }),
    },
  );
  if (status !== 'expected') {
    actions.push({
      icon: 'calendar-plus-outline',
      label: t('today.actions.bookNextVisit'),
      run: () => openDialog({ kind: 'nextVisit', visit }),
    });
  }
  if (status === 'expected' && appointmentId) {
    actions.push(
      {
        icon: 'calendar-edit-outline',
        label: t('today.actions.editAppointment'),
        run: () => openDialog({ kind: 'editAppointment', appointmentId }),
      },
      {
        icon: 'calendar-remove-outline',
        label: t('today.actions.cancelAppointment'),
        isDestructive: true,
        run: () => openDialog({ kind: 'cancelAppointment', appointmentId }),
      },
    );
  }
  if (status !== 'expected' && canUndo) {
    actions.push({
      icon: 'undo',
      label: t(`today.actions.undoSteps.${status}`),
      detail: isRemovedByUndo(visit)
        ? t('today.actions.removesCard')
        : t('today.actions.returnsTo', {
            status: t(`common.visitStatuses.${visit.previous_status}`),
          }),
      isDestructive: isRemovedByUndo(visit),
      run: () => dispatch(undoVisitStep(visit)),
    });
  }
  return actions;
}

export function VisitActionsDialog({
  visit,
  onClose,
}: {
  visit: Visit;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { openChart } = useBoardActions();
  const isOffline = useIsOffline();
  const actions: VisitAction[] = [
    {
      icon: 'clipboard-account-outline',
      label: t('today.actions.openChart'),
      run: () => openChart(visit),
    },
    ...useWriteActions(visit).map(action => ({
      ...action,
      disabled: isOffline,
    })),
  ];
  return (
    <OptionsDialog
      title={visit.customer_name}
      message={[t(`common.visitStatuses.${visit.status}`), visit.procedure_type]
        .filter(Boolean)
        .join(' · ')}
      options={actions.map(action => ({ ...action, value: action.label }))}
      onSelect={label => actions.find(action => action.label === label)?.run()}
      onClose={onClose}
    >
      <AlertsNotice visit={visit} />
      <OfflineNotice />
    </OptionsDialog>
  );
}
