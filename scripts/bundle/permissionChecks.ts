import { z } from 'zod';

const ALLOWED_ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.VIBRATE',
];
const IOS_PERMISSION_KEY = /UsageDescription$|^UIBackgroundModes$/;

const plistSchema = z.record(z.string(), z.unknown());
const permissionSchema = z.object({
  $: z.object({ 'android:name': z.string(), 'tools:node': z.string().optional() }),
});
const manifestSchema = z.object({ manifest: z.object({ 'uses-permission': z.array(permissionSchema) }) });
const configSchema = z.object({
  _internal: z.object({
    modResults: z.object({
      android: z.object({ manifest: manifestSchema }),
      ios: z.object({ infoPlist: plistSchema, entitlements: plistSchema }),
    }),
  }),
});

/** Returns one message for each needless permission in `config`, the output of `expo config --type introspect`. */
export function checkPermissions(config: unknown): string[] {
  const { android, ios } = configSchema.parse(config)._internal.modResults;
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);
  return [
    ...androidPermissions.filter((name) => !ALLOWED_ANDROID_PERMISSIONS.includes(name)),
    ...Object.keys(ios.infoPlist).filter((key) => IOS_PERMISSION_KEY.test(key)),
    ...Object.keys(ios.entitlements),
  ].map((name) => `the permission ${name} is unexpected`);
}
