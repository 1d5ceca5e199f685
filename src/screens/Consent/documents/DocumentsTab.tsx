import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ConsentRecordSheet } from './ConsentRecordSheet';
import { DocumentRow } from './DocumentRow';
import { PendingConsentRow } from './PendingConsentRow';
import { PagedListFooter } from '../../../components/PagedListFooter';
import { QueryFallback } from '../../../components/QueryFallback';
import { SectionHeader } from '../../../components/SectionHeader';
import { StateView } from '../../../components/StateView';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import { api } from '../../../services/api';
import { usePagedQuery } from '../../../services/api/usePagedQuery';
import { useAppSelector, useIsOffline } from '../../../store/hooks';
import { spacing } from '../../../styles';
import { StartConsentSheet } from '../start/StartConsentSheet';

export function DocumentsTab({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = usePagedQuery(api.endpoints.listConsentDocuments, {
    id: customerId,
  });
  const refreshProps = usePullToRefresh(query.refetch);
  const uploadsById = useAppSelector(state => state.consentUploads);
  const [isStarting, setIsStarting] = useState(false);
  const [openedId, setOpenedId] = useState<string>();

  const { items } = query;
  // After a lost response, the server lists a document whose upload is still queued.
  const uploads = Object.values(uploadsById).filter(
    upload =>
      upload.customerId === customerId &&
      !items?.some(({ id }) => id === upload.id),
  );
  const hasRows = uploads.length > 0 || Boolean(items?.length);
  const startAction = {
    label: t('consent.start.title'),
    icon: 'signature-freehand',
    disabled: isOffline,
    onPress: () => setIsStarting(true),
  } as const;

  return (
    <>
      <FlatList
        {...refreshProps}
        data={items}
        keyExtractor={summary => summary.id}
        contentContainerStyle={styles.content}
        onEndReached={query.fetchNextPage}
        renderItem={({ item }) => (
          <DocumentRow summary={item} onOpen={setOpenedId} />
        )}
        ListHeaderComponent={
          <View>
            {hasRows && (
              <SectionHeader
                title={t('consent.documents.title')}
                description={t(
                  isOffline
                    ? 'consent.documents.offline'
                    : 'consent.documents.description',
                )}
                action={startAction}
              />
            )}
            {uploads.map(upload => (
              <PendingConsentRow key={upload.id} upload={upload} />
            ))}
          </View>
        }
        ListEmptyComponent={
          <>
            {!items && <QueryFallback query={query} />}
            {items && !hasRows && (
              <StateView
                icon="file-sign"
                title={t('consent.documents.emptyTitle')}
                message={t(
                  isOffline
                    ? 'consent.documents.offline'
                    : 'consent.documents.empty',
                )}
                action={startAction}
              />
            )}
          </>
        }
        ListFooterComponent={items && <PagedListFooter query={query} />}
      />
      {isStarting && (
        <StartConsentSheet
          customerId={customerId}
          onClose={() => setIsStarting(false)}
        />
      )}
      {openedId !== undefined && (
        <ConsentRecordSheet
          consentId={openedId}
          onClose={() => setOpenedId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
});
