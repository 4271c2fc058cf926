import type * as Keychain from 'react-native-keychain';

import type { SecureStorage } from '../types';

const SERVICE = 'app.stumpup.session';
const ACCOUNT = 'session-token';

export function createSecureStorage(keychain: typeof Keychain): SecureStorage {
  return {
    async getSessionToken() {
      const credentials = await keychain.getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },

    async setSessionToken(token) {
      await keychain.setGenericPassword(ACCOUNT, token, {
        service: SERVICE,
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },

    async deleteSessionToken() {
      await keychain.resetGenericPassword({ service: SERVICE });
    },
  };
}
