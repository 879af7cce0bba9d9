import { router } from 'expo-router';

/**
 * Makes the browser's Back button act as Android's: it closes the top modal or pops the screen.
 * By default the router resets its whole state on a history traversal, which bypasses `usePreventRemove`.
 */
export function installBrowserBackButton(): void {
  window.navigation.addEventListener('navigate', (event) => {
    const isBack =
      event.navigationType === 'traverse' &&
      event.destination.index + 1 === window.navigation.currentEntry?.index;
    if (!isBack || !event.userInitiated || !event.cancelable || !router.canGoBack()) return;

    event.preventDefault();
    if (document.querySelector('[aria-modal="true"]')) {
      // react-native-web calls a modal's `onRequestClose` on Escape.
      document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
    } else {
      router.back();
    }
  });
}
