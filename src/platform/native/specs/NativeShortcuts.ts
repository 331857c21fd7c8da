import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** React Native has no shortcut API in release builds, so each native project has a small one. */
export interface Spec extends TurboModule {
  setShortcuts(shortcuts: ReadonlyArray<string>): void;
  readonly onShortcut: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Shortcuts');
