import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import type { NativePlatform } from './runCommand';

/** The part of `react-native config` that Gradle and CocoaPods link from. */
export interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Partial<Record<NativePlatform, object | null>> }>;
}

/** Finds native code by its build files, independently of the CLI whose result is being checked. */
export function hasNativeCode(packageDirectory: string): boolean {
  return (
    ['build.gradle', 'build.gradle.kts'].some(fileName =>
      existsSync(path.join(packageDirectory, 'android', fileName)),
    ) || readdirSync(packageDirectory).some(fileName => fileName.endsWith('.podspec'))
  );
}

export function findUnlinkedPackages(
  packageNames: string[],
  config: AutolinkingConfig,
  platform: NativePlatform,
): string[] {
  return packageNames.filter(name => !config.dependencies[name]?.platforms[platform]);
}
