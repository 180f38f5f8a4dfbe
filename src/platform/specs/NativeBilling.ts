import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type StoreProduct = { productId: string; displayPrice: string };

export type StorePurchase = { productId: string; transactionId: string; receipt: string };

export type StorePurchaseResult = {
  /** `purchased`, `pending` or `cancelled`. */
  status: string;
  purchase?: StorePurchase;
};

export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchaseProduct(productId: string, accountId: string): Promise<StorePurchaseResult>;
  /** The paid, unexpired subscriptions of the store account. */
  getActivePurchases(): Promise<StorePurchase[]>;
  /** Does nothing on Android, where `getActivePurchases` always asks Google Play. */
  syncPurchases(): Promise<void>;
  /** Does nothing on Android, where the server acknowledges the purchase. */
  finishTransaction(transactionId: string): Promise<void>;
  startEvents(): void;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Billing');
