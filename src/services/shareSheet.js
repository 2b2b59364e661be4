import { Share } from 'react-native';

import { ServiceError } from './ServiceError';

export function createShareSheetService() {
  return {
    async shareText(message) {
      try {
        await Share.share({ message });
      } catch (cause) {
        throw new ServiceError('shareFailed', { cause });
      }
    },
  };
}
