import Config from 'react-native-config';
import { accountBilling } from '../../api/accountBilling';
import type { AccountAdapters } from '../ports/account';
import { keychainSecrets } from './secrets';

export const nativeAccount: AccountAdapters = {
  defaultServer: Config.QUIPU_SERVER_URL?.replace(/\/$/, '') || null,
  secrets: keychainSecrets,
  billingFor: accountBilling,
};
