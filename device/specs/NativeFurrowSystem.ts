import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  utcOffsetMin(at: number): number;
  /** Carries the name of a `Signal`. */
  readonly onSignal: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeFurrowSystem');
