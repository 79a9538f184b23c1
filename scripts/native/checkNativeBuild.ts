/**
 * Runs the steps of both native release builds that need no SDK: autolinking, codegen, bundling and
 * bytecode compilation. All output goes to a temporary directory.
 */
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import packageJson from '../../package.json';
import { type AutolinkingConfig, findUnlinkedPackages, hasNativeCode } from './autolinking';
import {
  MODULES_DIRECTORY,
  type NativePlatform,
  PLATFORMS,
  REACT_NATIVE_CLI,
  runCommand,
} from './runCommand';

const CODEGEN_SCRIPT = path.join(
  MODULES_DIRECTORY,
  'react-native/scripts/generate-codegen-artifacts.js',
);

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(
    runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']),
  );
  const nativePackages = Object.keys(packageJson.dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(path.join(MODULES_DIRECTORY, name)),
  );
  for (const platform of PLATFORMS) {
    const unlinkedPackages = findUnlinkedPackages(nativePackages, config, platform);
    if (unlinkedPackages.length > 0) {
      throw new Error(`Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}.`);
    }
    console.log(`${platform}: autolinked ${nativePackages.length} packages`);
  }
}

function checkCodegen(platform: NativePlatform, temporaryDirectory: string): void {
  const outputDirectory = path.join(temporaryDirectory, `codegen-${platform}`);
  runCommand(
    process.execPath,
    [
      CODEGEN_SCRIPT,
      '--path=.',
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
      // Without this flag React Native's own artifacts are written into node_modules.
      '--forceOutputPath',
    ],
    // The script does not delete its intermediate files.
    { TMPDIR: temporaryDirectory },
  );
  const fileCount = readdirSync(outputDirectory, { recursive: true, withFileTypes: true }).filter(
    entry => entry.isFile(),
  ).length;
  console.log(`${platform}: codegen wrote ${fileCount} files`);
}

function getHermescPath(): string {
  const relativePath = HERMESC_PATHS[process.platform];
  if (!relativePath) {
    throw new Error(`hermes-compiler has no executable for ${process.platform}.`);
  }
  return path.join(MODULES_DIRECTORY, 'hermes-compiler/hermesc', relativePath);
}

function checkReleaseBundle(platform: NativePlatform, temporaryDirectory: string): void {
  const bundlePath = path.join(temporaryDirectory, `${platform}.js`);
  const bytecodePath = path.join(temporaryDirectory, `${platform}.hbc`);
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${path.join(temporaryDirectory, `assets-${platform}`)}`,
  ]);
  // With -output-source-map the debug information leaves the bytecode, as in a Gradle build.
  const hermescFlags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  runCommand(getHermescPath(), [...hermescFlags, '-out', bytecodePath, bundlePath]);
  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: Hermes bytecode is ${megabytes.toFixed(2)} MB`);
}

function checkNativeBuild(): void {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'native-check-'));
  try {
    checkAutolinking();
    for (const platform of PLATFORMS) {
      checkCodegen(platform, temporaryDirectory);
      checkReleaseBundle(platform, temporaryDirectory);
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

checkNativeBuild();
