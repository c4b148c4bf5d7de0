import type { ConfigContext, ExpoConfig } from 'expo/config';

const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

/** Blocks network access unless `APP_VARIANT` is `development`; a debug build must reach Metro. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (process.env.APP_VARIANT === 'development') return config;
  const blockedPermissions = [
    ...(config.android?.blockedPermissions ?? []),
    ...NETWORK_PERMISSIONS,
  ];
  return { ...config, android: { ...config.android, blockedPermissions } };
}
