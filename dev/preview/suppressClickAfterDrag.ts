const DRAG_THRESHOLD = 12;

/** A finger that swipes a row does not also tap it, but a mouse does. This evens the two out. */
export function suppressClickAfterDrag(element: HTMLElement): void {
  let start = { x: 0, y: 0 };
  element.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true });
  element.addEventListener(
    'click',
    event => {
      // A click made with the keyboard has a `detail` of 0 and no position.
      if (event.detail > 0 && Math.hypot(event.x - start.x, event.y - start.y) > DRAG_THRESHOLD) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
