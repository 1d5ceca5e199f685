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
import { EditorSheet } from '../../components/EditorSheet';
import type { Customer } from '../../services/api';
import { useAppDispatch, useClinicToday } from '../../store/hooks';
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
      <EditorSheet
        title={t(customer ? 'customers.editCustomer' : 'customers.newCustomer')}
        onClose={onClose}
        form={form}
        actionLabel={customer ? undefined : t('customers.create')}
        formatFields={formatCustomerFields}
        error={saver.error}
        onReload={() => saver.reloadCustomer(form)}
      >
        <CustomerFields form={form} />
      </EditorSheet>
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
