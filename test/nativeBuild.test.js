import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import expoGoModules from 'expo/bundledNativeModules.json';

import { dependencies } from '../package.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

function runNode(nodeArguments, environment) {
  const env = { ...process.env, EXPO_OFFLINE: '1', ...environment };
  return spawnSync(process.execPath, nodeArguments, { cwd: ROOT_DIRECTORY, env, encoding: 'utf8' });
}

function readSources(directory) {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((filePath) => filePath.endsWith('.js') && !filePath.startsWith('dist'))
    .map((filePath) => fs.readFileSync(path.join(ROOT_DIRECTORY, directory, filePath), 'utf8'));
}

test('src and dev import no native package that Expo Go lacks', () => {
  const sourceText = ['src', 'dev'].flatMap(readSources).join('\n');
  const unsupportedPackages = Object.keys(dependencies)
    .filter((name) => fs.existsSync(path.join(ROOT_DIRECTORY, 'node_modules', name, 'android')))
    .filter((name) => name !== 'expo' && !(name in expoGoModules));
  expect(unsupportedPackages.filter((name) => sourceText.includes(`from '${name}`))).toEqual([]);
});

test.each(['', 'api.example.com', 'http://api.example.com'])(
  'a production build refuses the API URL %p',
  (apiUrl) => {
    const { stderr } = runNode(['metro.config.js'], { EXPO_PUBLIC_API_URL: apiUrl });
    expect(stderr).toContain('Error: EXPO_PUBLIC_API_URL must be');
  },
);

describe('the generated native configuration', () => {
  let android;
  let ios;

  beforeAll(() => {
    const cliPath = require.resolve('expo/bin/cli');
    const { stdout } = runNode([cliPath, 'config', '--type', 'introspect', '--json']);
    ({ android, ios } = JSON.parse(stdout)._internal.modResults);
  });

  test('Android requests only the permissions that features use', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('iOS requests only the permissions that features use', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys.sort()).toEqual([
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  test.each(['android:allowBackup', 'android:supportsRtl'])('%s is false', (attribute) => {
    expect(android.manifest.manifest.application[0].$[attribute]).toBe('false');
  });

  test('Android uses the dark style', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' }),
      _: 'dark',
    });
  });
});
