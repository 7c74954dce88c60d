import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** The input of codegen. DaynotchSystemModule.kt and DaynotchSystemModule.mm implement it. */
export interface Spec extends TurboModule {
  /** The offset of the device's current time zone at `instantMs`, positive east of UTC. */
  getUtcOffsetSeconds(instantMs: number): number;
  /** Renames `sourcePath` to `destinationPath` atomically, replacing an existing file. */
  replaceFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Asks the system to redraw all widgets from the snapshot file. */
  reloadWidgets(): Promise<void>;
  /** Forgets which setup each placed widget shows. iOS stores that choice itself. */
  clearWidgetBindings(): Promise<void>;
  canPinWidget(): boolean;
  /** Opens the launcher's prompt. Android does not report the user's answer. */
  pinWidget(configId: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DaynotchSystem');
