import { readFileSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../../../package.json';
import { PROJECT_DIRECTORY } from '../runCommand';

test('MARKETING_VERSION equals the version in package.json in both configurations', () => {
  const project = readFileSync(
    path.join(PROJECT_DIRECTORY, 'ios/FreteFirme.xcodeproj/project.pbxproj'),
    'utf8',
  );
  const versions = [...project.matchAll(/MARKETING_VERSION = (.+);/g)].map(match => match[1]);
  expect(versions).toEqual([packageJson.version, packageJson.version]);
});
