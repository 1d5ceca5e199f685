import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_17_API_LEVEL = 37;

/** iOS prompts at the first connection, and older Android versions need no permission. */
export async function requestLocalNetworkAccess(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_17_API_LEVEL) {
    await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK,
    );
  }
}
