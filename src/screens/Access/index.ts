export { AccessRequestScreen } from './AccessRequestScreen';
export { AccountDialog } from './AccountDialog';
export { DeviceGateScreen } from './DeviceGateScreen';
export { SignInScreen } from './SignInScreen';
