import { checkPermissions } from '../../../scripts/bundle/permissionChecks';

const CAMERA = 'android.permission.CAMERA';

function buildConfig({ androidPermissions = [], infoPlist = {} }) {
  const manifest = { 'uses-permission': androidPermissions.map((attributes) => ({ $: attributes })) };
  return {
    _internal: { modResults: { android: { manifest: { manifest } }, ios: { infoPlist, entitlements: {} } } },
  };
}

describe('checkPermissions', () => {
  it('reports an Android permission that the app does not need', () => {
    const config = buildConfig({ androidPermissions: [{ 'android:name': CAMERA }] });
    expect(checkPermissions(config)).toEqual([expect.stringContaining(CAMERA)]);
  });

  it('ignores an Android permission that the manifest removes', () => {
    const config = buildConfig({ androidPermissions: [{ 'android:name': CAMERA, 'tools:node': 'remove' }] });
    expect(checkPermissions(config)).toEqual([]);
  });

  it.each(['NSMicrophoneUsageDescription', 'UIBackgroundModes'])('reports the iOS key %s', (key) => {
    expect(checkPermissions(buildConfig({ infoPlist: { [key]: '' } }))).toEqual([
      expect.stringContaining(key),
    ]);
  });
});
