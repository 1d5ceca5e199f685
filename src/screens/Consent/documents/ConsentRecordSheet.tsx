import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentRecordView } from './ConsentRecordView';
import { shareConsentPdf } from './shareConsentPdf';
import { VoidConsentDialog } from './VoidConsentDialog';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { QueryFallback } from '../../../components/QueryFallback';
import { Sheet } from '../../../components/Sheet';
import { type ApiError, useGetConsentQuery } from '../../../services/api';
import {
  useAppDispatch,
  useClinicTimezone,
  useIsOffline,
  usePermission,
} from '../../../store/hooks';

interface ConsentRecordSheetProps {
  consentId: string;
  onClose(): void;
}

export function ConsentRecordSheet({
  consentId,
  onClose,
}: ConsentRecordSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const timezone = useClinicTimezone();
  const canVoid = usePermission('void_consent');
  const query = useGetConsentQuery({ id: consentId });
  const [isSharing, setIsSharing] = useState(false);
  const [shareError, setShareError] = useState<ApiError>();
  const [isVoiding, setIsVoiding] = useState(false);
  const record = query.currentData;
  const isSigned = record?.summary.status === 'signed';

  async function sharePdf() {
    if (!record) {
      return;
    }
    setShareError(undefined);
    setIsSharing(true);
    setShareError(await dispatch(shareConsentPdf(record.summary, timezone)));
    setIsSharing(false);
  }

  return (
    <>
      <Sheet
        title={t(
          record && !isSigned
            ? 'consent.documents.voidedRecord'
            : 'consent.documents.record',
        )}
        onClose={onClose}
        action={
          record && {
            label: t('consent.documents.share'),
            onPress: sharePdf,
            disabled: isOffline,
            loading: isSharing,
          }
        }
        notice={
          isOffline ? (
            <Notice
              tone="warning"
              icon="cloud-off-outline"
              message={t('consent.documents.shareOffline')}
            />
          ) : (
            <ErrorNotice error={shareError} onRetry={sharePdf} />
          )
        }
      >
        {record ? (
          <ConsentRecordView record={record} />
        ) : (
          <QueryFallback query={query} />
        )}
        {canVoid && isSigned && (
          <Button
            variant="dangerText"
            icon="file-cancel-outline"
            label={t('consent.void.open')}
            disabled={isOffline}
            onPress={() => setIsVoiding(true)}
          />
        )}
      </Sheet>
      {isVoiding && isSigned && (
        <VoidConsentDialog
          summary={record.summary}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </>
  );
}
