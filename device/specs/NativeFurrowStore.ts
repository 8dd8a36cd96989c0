import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** StoreKit 2, for the one product. Each promise resolves with a JSON `Reply`. */
export interface Spec extends TurboModule {
  price(): Promise<string>;
  ownership(): Promise<string>;
  purchase(): Promise<string>;
  /** Asks the user to sign in to the App Store. */
  syncPurchases(): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeFurrowStore');
