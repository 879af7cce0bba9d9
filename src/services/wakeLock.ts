import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { runBestEffort } from './bestEffort';

const WAKE_LOCK_TAG = 'workout';

export function acquireWakeLock(): () => void {
  runBestEffort(() => activateKeepAwakeAsync(WAKE_LOCK_TAG));
  return () => runBestEffort(() => deactivateKeepAwake(WAKE_LOCK_TAG));
}
