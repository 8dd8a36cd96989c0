import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** One zone of CloudKit's private database. Each promise resolves with a JSON `Reply`. */
export interface Spec extends TurboModule {
  account(): Promise<string>;
  createZone(): Promise<string>;
  subscribe(): Promise<string>;
  fetchRecord(key: string): Promise<string>;
  /** An empty cursor starts from the beginning. */
  fetchChanges(cursor: string): Promise<string>;
  saveRecords(json: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeFurrowCloud');
