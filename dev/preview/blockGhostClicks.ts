/**
 * A browser follows a tap with a click at the same point. If the tap has already
 * opened another screen, that click would press a control there; a phone sends none.
 */
export function blockGhostClicks(): void {
  addEventListener(
    'touchend',
    event => {
      const tappedElement = event.target as Element;
      if (!tappedElement.checkVisibility({ visibilityProperty: true })) {
        event.preventDefault();
      }
    },
    true,
  );
}
