import { useRef, useState } from 'react';

import {
  type CustomerFormValues,
  toCustomerDetails,
  toFormValues,
} from './customerForm';
import {
  type ApiError,
  type Customer,
  type CustomerDetails,
  useCreateCustomerMutation,
  useFindDuplicateCustomersMutation,
  useLazyGetCustomerQuery,
  useUpdateCustomerMutation,
} from '../../services/api';
import { useSaveRecord } from '../../services/api/useSaveRecord';
import { useClinicToday } from '../../store/hooks';

const DUPLICATES_FOUND: ApiError = { code: 'duplicates_found' };

function getIdentityKey({ name, birth_date, phone }: CustomerDetails): string {
  return JSON.stringify([name, birth_date, phone]);
}

/** Saves a customer, unless a new or changed identity has likely duplicates that the user has not accepted. */
export function useSaveCustomer(customer: Customer | undefined) {
  const today = useClinicToday();
  const [createCustomer] = useCreateCustomerMutation();
  const [updateCustomer] = useUpdateCustomerMutation();
  const [findDuplicates] = useFindDuplicateCustomersMutation();
  const [getCustomer] = useLazyGetCustomerQuery();
  const [duplicates, setDuplicates] = useState<Customer[]>([]);
  const acceptedIdentityKey = useRef(customer && getIdentityKey(customer));

  async function checkDuplicates(id: string, values: CustomerFormValues) {
    const details = toCustomerDetails(values, today);
    if (getIdentityKey(details) !== acceptedIdentityKey.current) {
      const newCustomer = { ...details, id };
      const matches = await findDuplicates({ newCustomer }).unwrap();
      if (matches.length > 0) {
        setDuplicates(matches);
        throw DUPLICATES_FOUND;
      }
    }
    return details;
  }

  const { saveRecord, reloadRecord, error } = useSaveRecord<
    Customer,
    CustomerFormValues
  >({
    record: customer,
    toFormValues,
    async createRecord(id, values) {
      const details = await checkDuplicates(id, values);
      return createCustomer({ newCustomer: { ...details, id } }).unwrap();
    },
    async updateRecord(id, updatedAt, values) {
      return updateCustomer({
        id,
        'If-Unmodified-Since': updatedAt,
        customerDetails: await checkDuplicates(id, values),
      }).unwrap();
    },
    fetchRecord: id => getCustomer({ id }).unwrap(),
  });

  return {
    // The stored spelling lets a save that timed out be recognized in the refetched row.
    saveCustomer: (values: CustomerFormValues) =>
      saveRecord(toFormValues(toCustomerDetails(values, today))),
    reloadCustomer: reloadRecord,
    error: error?.code === DUPLICATES_FOUND.code ? undefined : error,
    duplicates,
    dismissDuplicates: () => setDuplicates([]),
    acceptDuplicates(values: CustomerFormValues) {
      acceptedIdentityKey.current = getIdentityKey(
        toCustomerDetails(values, today),
      );
      setDuplicates([]);
    },
  };
}
