export { LockGuard } from './LockGuard';
export { PinChallenge } from './PinChallenge';
export { PinSetupScreen } from './PinSetupScreen';
