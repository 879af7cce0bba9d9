import { device, throwIfFailing } from './device';

async function recordHaptic(name) {
  throwIfFailing('expo-haptics');
  device.haptics.push(name);
}

export const haptics = {
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Success: 'success' },
  selectionAsync: () => recordHaptic('selection'),
  impactAsync: recordHaptic,
  notificationAsync: recordHaptic,
};

export const keepAwake = {
  async activateKeepAwakeAsync(tag) {
    throwIfFailing('expo-keep-awake');
    device.keepAwakeTags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    throwIfFailing('expo-keep-awake');
    device.keepAwakeTags.delete(tag);
  },
  // Only Expo's development wrapper calls this.
  useKeepAwake() {},
};

export const secureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  async getItemAsync(name) {
    throwIfFailing('expo-secure-store');
    return device.secureEntries.get(name)?.value ?? null;
  },
  async setItemAsync(name, value, options) {
    throwIfFailing('expo-secure-store');
    if (!/^[\w.-]+$/.test(name)) throw new Error(`invalid secure store entry name: ${name}`);
    device.secureEntries.set(name, { value, ...options });
  },
  async deleteItemAsync(name) {
    throwIfFailing('expo-secure-store');
    device.secureEntries.delete(name);
  },
};

export const sharing = {
  async shareAsync(uri, options) {
    throwIfFailing('expo-sharing');
    device.sharedFiles.push({ uri, ...options });
  },
};

export const documentPicker = {
  async getDocumentAsync() {
    const uri = device.pickedFileUri;
    return uri ? { canceled: false, assets: [{ uri }] } : { canceled: true, assets: null };
  },
};

export const localization = {
  getLocales: () => [{ languageCode: device.languageCode }],
};

export const splashScreen = {
  isAutoHidePrevented: false,
  async preventAutoHideAsync() {
    splashScreen.isAutoHidePrevented = true;
  },
  hide() {
    device.isSplashVisible = false;
    device.onSplashHide?.();
  },
};
