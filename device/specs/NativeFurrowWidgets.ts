import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** WidgetKit and ActivityKit. Each promise resolves with a JSON `Reply`. */
export interface Spec extends TurboModule {
  publishSnapshot(json: string): Promise<string>;
  showActivity(json: string): Promise<string>;
  endActivity(): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeFurrowWidgets');
