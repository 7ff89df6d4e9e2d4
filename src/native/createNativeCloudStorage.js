/** The `cloudStorage` service: iCloud on iOS, a user-selected directory on Android. */
import { Platform } from 'react-native';
import { createDirectoryCloudStorage } from './createDirectoryCloudStorage';
import { createICloudStorage } from './createICloudStorage';

export function createNativeCloudStorage({ preferenceStorage }) {
  return Platform.OS === 'ios'
    ? createICloudStorage()
    : createDirectoryCloudStorage({ preferenceStorage });
}
