export { CustomerEditor } from './CustomerEditor';
export { CustomerPicker } from './CustomerPicker';
export { CustomersScreen } from './CustomersScreen';
export { SelectedCustomer } from './SelectedCustomer';
