/** The `cloudStorage` service: the platform's own storage, with no server of ours. */
import { Platform } from 'react-native';
import { createDirectoryCloudStorage } from './createDirectoryCloudStorage';
import { createICloudStorage } from './createICloudStorage';

export function createNativeCloudStorage({ preferenceStorage }) {
  return Platform.OS === 'ios'
    ? createICloudStorage()
    : createDirectoryCloudStorage({ preferenceStorage });
}
