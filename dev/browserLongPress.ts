/** After a long press opens a menu, a browser turns the finger's release into a click on that menu. */
export function preventClickAfterLongPress(): void {
  document.addEventListener('touchend', (event) => {
    const modals = [...document.querySelectorAll('[aria-modal="true"]')];
    const startedInModal = modals.some((modal) => event.composedPath().includes(modal));
    if (modals.length > 0 && !startedInModal && event.cancelable) event.preventDefault();
  });
}
