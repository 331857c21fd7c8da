import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type Phase = {
  price: string;
  free: boolean;
  /** In ISO 8601, such as `P1M`. */
  period: string;
  cycles: number;
};

/** One way to subscribe that this store account is eligible for. Its last phase is the regular price. */
export type Plan = { token: string; phases: Phase[] };

export type StoreReceipt = {
  id: string;
  productId: string;
  proof: string;
  finished: boolean;
};

export type Sale = {
  /** `purchased`, `pending`, `cancelled` or `owned`. */
  outcome: string;
  receipt?: StoreReceipt;
};

/** StoreKit 2 on iOS and Play Billing on Android. They only pass calls and data along, and decide nothing. */
export interface Spec extends TurboModule {
  plans(productId: string): Promise<Plan[]>;
  buy(productId: string, planToken: string, accountId: string): Promise<Sale>;
  receipts(): Promise<StoreReceipt[]>;
  resync(): Promise<void>;
  finish(receiptId: string): Promise<void>;
  /** Starts `onReceipt`. */
  listen(): void;
  readonly onReceipt: CodegenTypes.EventEmitter<StoreReceipt>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Storefront');
