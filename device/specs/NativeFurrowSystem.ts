import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  utcOffsetMin(at: number): number;
  /** Moves a pending alert to that instant. Resolves with a JSON `Reply`. */
  moveAlert(alertId: string, at: number): Promise<string>;
  /** Carries the name of a `Signal`. */
  readonly onSignal: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeFurrowSystem');
