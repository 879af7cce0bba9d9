import { AppState } from 'react-native';

/**
 * On iOS, expo-gl runs no GL work while this is false. Draw calls then queue without limit, and a call
 * that returns a value blocks the JavaScript thread, timers included.
 */
export function isAppActive(): boolean {
  return AppState.currentState !== 'inactive' && AppState.currentState !== 'background';
}

export function runWhenAppIsActive(task: () => void): void {
  if (isAppActive()) return task();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    subscription.remove();
    task();
  });
}
