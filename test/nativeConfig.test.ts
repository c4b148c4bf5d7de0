import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs the config plugins as a prebuild does, without writing the native projects. */
function introspectConfig(appVariant = '') {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_VARIANT: appVariant },
      encoding: 'utf8',
    },
  );
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission'].map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    isRemoved: attributes['tools:node'] === 'remove',
  }));
  return {
    config,
    ios,
    application: manifest.application[0],
    requestedPermissions: permissions.filter(({ isRemoved }) => !isRemoved).map(({ name }) => name),
    /** Removed at the manifest merge, even if a library requests them. */
    removedPermissions: permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name),
  };
}

describe('the release config', () => {
  let release: ReturnType<typeof introspectConfig>;

  beforeAll(() => {
    release = introspectConfig();
  });

  it('names the app まめ韓', () => {
    expect(release.config.name).toBe('まめ韓');
    expect(release.ios.infoPlist.CFBundleDisplayName).toBe('まめ韓');
  });

  it('uses the id app.mamekan on both platforms', () => {
    expect(release.config.ios.bundleIdentifier).toBe('app.mamekan');
    expect(release.config.android.package).toBe('app.mamekan');
  });

  it('follows the system appearance on iOS', () => {
    expect(release.ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('does not ask for the microphone', () => {
    expect(release.requestedPermissions).not.toContain('RECORD_AUDIO');
    expect(release.ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'INTERNET', 'ACCESS_NETWORK_STATE'])(
    'removes the Android permission %s',
    (permission) => {
      expect(release.removedPermissions).toContain(permission);
      expect(release.requestedPermissions).not.toContain(permission);
    },
  );

  it('declares no background audio', () => {
    expect(release.ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
    expect(release.requestedPermissions.join()).not.toContain('FOREGROUND_SERVICE');
    expect(release.application.service ?? []).toEqual([]);
  });

  it('has no push entitlement', () => {
    expect(release.ios.entitlements).not.toHaveProperty('aps-environment');
  });

  it('disables Android backup, so that records stay on the device', () => {
    expect(release.application.$['android:allowBackup']).toBe('false');
  });
});

describe('the development config', () => {
  it('requests INTERNET, so that a debug build reaches Metro', () => {
    expect(introspectConfig('development').requestedPermissions).toContain('INTERNET');
  });
});
