import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccessRequestForm } from './AccessRequestForm';
import { WelcomePage } from './WelcomePage';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Field } from '../../components/Field';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Text } from '../../components/Text';
import {
  api,
  useGetCurrentAccessRequestQuery,
  useGetProfileQuery,
} from '../../services/api';
import { signOut } from '../../services/api/signOut';
import { useAppDispatch, useProfile } from '../../store/hooks';
import { profileReceived } from '../../store/sessionSlice';
import { colors, spacing } from '../../styles';

// The event stream requires a membership.
const POLLING_OPTIONS = {
  pollingInterval: 3_000,
  refetchOnMountOrArgChange: true,
};

const STATUS_TONES = {
  pending: 'warning',
  rejected: 'error',
  approved: 'success',
} as const;

/** What a signed-in staff member without a membership sees, until their profile has a role. */
export function AccessRequestScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const { data: latestProfile } = useGetProfileQuery(
    undefined,
    POLLING_OPTIONS,
  );
  const query = useGetCurrentAccessRequestQuery(undefined, POLLING_OPTIONS);
  const request = query.data?.access_request;
  const status = request?.status ?? 'none';

  useEffect(() => {
    if (latestProfile) {
      dispatch(profileReceived(latestProfile));
    }
  }, [dispatch, latestProfile]);

  // The cached profile predates the PIN setup that follows, and would send the app back to it.
  useEffect(
    () => () => {
      dispatch(api.util.resetApiState());
    },
    [dispatch],
  );

  const canRequest = status === 'none' || status === 'rejected';
  return (
    <WelcomePage
      title={t(`requests.${status}.title`)}
      message={t(`requests.${status}.message`)}
    >
      <ListRow
        leading={<Avatar name={profile.display_name} />}
        title={profile.display_name}
        badges={
          status !== 'none' && (
            <Badge
              label={t(`requests.${status}.status`)}
              tone={STATUS_TONES[status]}
            />
          )
        }
      >
        <View style={styles.facts}>
          <Field label={t('requests.staffId')}>
            <Text variant="bodyStrong">{profile.groupware_staff_id}</Text>
          </Field>
          <Field label={t('requests.clinic')} style={styles.clinic}>
            <Text variant="bodyStrong">{profile.clinic.name}</Text>
          </Field>
          {request?.status === 'pending' && (
            <Field label={t('requests.role')}>
              <Text variant="bodyStrong">
                {t(`common.roles.${request.role}`)}
              </Text>
            </Field>
          )}
        </View>
      </ListRow>
      {!query.data && <QueryFallback query={query} />}
      {query.data && canRequest && <AccessRequestForm key={request?.id} />}
      {!canRequest && (
        <ErrorNotice error={query.error} onRetry={query.refetch} />
      )}
      <Button
        variant="text"
        icon="logout"
        label={t('access.account.signOut')}
        onPress={() => dispatch(signOut(profile.staff_id))}
      />
    </WelcomePage>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  clinic: { flexShrink: 1 },
});
