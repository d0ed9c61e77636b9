import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { Secrets } from './types';

// Readable while the phone is locked, so that a sync can finish, and never copied to another phone.
const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

export const secrets: Secrets = {
  async read(service) {
    const found = await getGenericPassword({ service });
    return found ? found.password : undefined;
  },
  async write(service, value) {
    const stored = await setGenericPassword('pilates', value, { service, accessible });
    if (!stored) throw new Error('The keychain did not store the value');
  },
  async remove(service) {
    await resetGenericPassword({ service });
  },
};
