function createDeviceState() {
  return {
    languageCode: 'en',
    /** The calls of each module named here fail. */
    failingModules: [],
    isSplashVisible: true,
    onSplashHide: null,
    keepAwakeTags: new Set(),
    haptics: [],
    announcements: [],
    audioMode: null,
    audioPlayers: [],
    playedSounds: [],
    secureEntries: new Map(),
    sharedFiles: [],
    /** Null makes the user cancel the document picker. */
    pickedFileUri: null,
  };
}

/** The state of the simulated phone. The native stand-ins read and write it, and so do the tests. */
export const device = createDeviceState();

export function resetDevice() {
  Object.assign(device, createDeviceState());
}

export function throwIfFailing(moduleName) {
  if (device.failingModules.includes(moduleName)) throw new Error(`injected failure in ${moduleName}`);
}
