import Config from 'react-native-config';
import { storeBilling } from '../../api/storeBilling';
import type { AccountAdapters } from '../ports/account';
import { keychainSecrets } from './secrets';
import { phoneStorefront } from './storefront';

export const nativeAccount: AccountAdapters = {
  defaultServer: Config.QUIPU_SERVER_URL?.replace(/\/$/, '') || null,
  secrets: keychainSecrets,
  billingFor: storeBilling(phoneStorefront),
};
