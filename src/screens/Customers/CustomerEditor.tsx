import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerFields } from './CustomerFields';
import {
  buildNewFormValues,
  formatCustomerFields,
  toFormValues,
  validateCustomerForm,
} from './customerForm';
import { DuplicatesDialog } from './DuplicatesDialog';
import { useSaveCustomer } from './useSaveCustomer';
import { ConflictNotice } from '../../components/ConflictNotice';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Sheet } from '../../components/Sheet';
import type { Customer } from '../../services/api';
import {
  useAppDispatch,
  useClinicToday,
  useIsOffline,
} from '../../store/hooks';
import { showToast } from '../../store/toastSlice';

interface CustomerEditorProps {
  /** The customer to edit. Without one, the form creates a customer. */
  customer?: Customer;
  /** Prefills a new customer's name or phone. */
  searchText?: string;
  /** Precedes onClose. On create, it may receive an existing customer that the user chose instead. */
  onSaved?(customer: Customer): void;
  onClose(): void;
}

export function CustomerEditor({
  customer,
  searchText = '',
  onSaved,
  onClose,
}: CustomerEditorProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const today = useClinicToday();
  const isOffline = useIsOffline();
  const saver = useSaveCustomer(customer);
  const [initialValues] = useState(() =>
    customer ? toFormValues(customer) : buildNewFormValues(searchText),
  );

  const form = useFormik({
    initialValues,
    validate: values => validateCustomerForm(values, today),
    async onSubmit(values) {
      const saved = await saver.saveCustomer(values);
      if (saved) {
        const message = t(customer ? 'customers.saved' : 'customers.created', {
          name: saved.name,
          chartNo: saved.chart_no,
        });
        dispatch(showToast({ message }));
        onSaved?.(saved);
        onClose();
      }
    },
  });

  function selectDuplicate(duplicate: Customer) {
    if (customer) {
      navigation.navigate('Chart', { customerId: duplicate.id });
    } else {
      onSaved?.(duplicate);
    }
    onClose();
  }

  return (
    <>
      <Sheet
        title={t(customer ? 'customers.editCustomer' : 'customers.newCustomer')}
        onClose={onClose}
        isDirty={form.dirty}
        action={{
          label: t(customer ? 'common.save' : 'customers.create'),
          onPress: form.submitForm,
          disabled: isOffline,
          loading: form.isSubmitting,
        }}
        notice={
          <>
            <ConflictNotice form={form} formatFields={formatCustomerFields} />
            {isOffline ? (
              <OfflineNotice />
            ) : (
              <ErrorNotice
                error={saver.error}
                onRetry={form.submitForm}
                onReload={() => saver.reloadCustomer(form)}
              />
            )}
          </>
        }
      >
        <CustomerFields form={form} />
      </Sheet>
      {saver.duplicates.length > 0 && (
        <DuplicatesDialog
          duplicates={saver.duplicates}
          isEditing={customer !== undefined}
          onSelect={selectDuplicate}
          onSaveAnyway={() => {
            saver.acceptDuplicates(form.values);
            form.submitForm();
          }}
          onClose={saver.dismissDuplicates}
        />
      )}
    </>
  );
}
