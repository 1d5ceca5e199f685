import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddPhotosFlow } from './AddPhotosFlow';
import { DesktopAttachment } from './DesktopAttachment';
import type { PhotoCustomer, PhotoItem } from './photoItems';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';
import { mergeItems, useQueuedItems } from './usePhotoItems';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useGetProcedureAttachmentsQuery } from '../../services/api';
import { useIsOffline, usePermission } from '../../store/hooks';
import { spacing } from '../../styles';

const TILE_WIDTH = 92;

interface ProcedureAttachmentsProps {
  customer: PhotoCustomer;
  procedureRecordId: string;
}

export function ProcedureAttachments({
  customer,
  procedureRecordId,
}: ProcedureAttachmentsProps) {
  const { t } = useTranslation();
  const canAttach = usePermission('write_clinical_records');
  const isOffline = useIsOffline();
  const {
    currentData: attachments,
    error,
    refetch,
  } = useGetProcedureAttachmentsQuery({ id: procedureRecordId });
  const items = mergeItems(
    attachments?.photos ?? [],
    useQueuedItems(customer.id, procedureRecordId),
  );
  const [viewedItem, setViewedItem] = useState<PhotoItem>();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <View style={styles.container}>
      {items.length > 0 && (
        <View style={styles.row}>
          {items.map(item => (
            <PhotoTile
              key={item.id}
              item={item}
              width={TILE_WIDTH}
              onPress={setViewedItem}
            />
          ))}
        </View>
      )}
      {!attachments && !isOffline && (
        <ErrorNotice error={error} onRetry={refetch} />
      )}
      <View style={styles.row}>
        {[...new Set(attachments?.other_keys)].map(key => (
          <DesktopAttachment
            key={key}
            procedureRecordId={procedureRecordId}
            attachmentKey={key}
          />
        ))}
        {canAttach && (
          <Button
            variant="outlined"
            icon="paperclip"
            label={t('photos.attachments.add')}
            onPress={() => setIsAdding(true)}
          />
        )}
      </View>
      {viewedItem && (
        <PhotoViewer
          items={items}
          initialPhotoId={viewedItem.id}
          onClose={() => setViewedItem(undefined)}
        />
      )}
      {isAdding && (
        <AddPhotosFlow
          customer={customer}
          procedureRecordId={procedureRecordId}
          initialKind="procedure"
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
