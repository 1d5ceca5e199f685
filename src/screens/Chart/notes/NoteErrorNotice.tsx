import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { type ApiError, getErrorMessage } from '../../../services/api';

interface NoteErrorNoticeProps {
  error: ApiError | undefined;
  onRetry(): void;
  onReload(): void;
  /** Keeps the typed text when the note's edit period has ended. */
  lateEditAction: { label: string; onPress(): void };
}

export function NoteErrorNotice({
  lateEditAction,
  ...props
}: NoteErrorNoticeProps) {
  return props.error?.code === 'note_edit_period_ended' ? (
    <Notice
      tone="warning"
      message={getErrorMessage(props.error)}
      action={lateEditAction}
    />
  ) : (
    <ErrorNotice {...props} />
  );
}
