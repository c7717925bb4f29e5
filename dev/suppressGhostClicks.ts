/**
 * After a tap, a browser sends mouse events to whatever is then under the finger, such as the
 * backdrop of the sheet that the tap opened. A phone app receives no such events.
 */
export function suppressGhostClicks(): void {
  let pressedPath: EventTarget[] = [];
  addEventListener('pointerdown', event => (pressedPath = event.composedPath()), true);

  for (const type of ['mousedown', 'click'] as const) {
    addEventListener(
      type,
      event => {
        const isFromPointer = event.detail > 0;
        if (isFromPointer && event.target && !pressedPath.includes(event.target)) {
          event.preventDefault();
          event.stopPropagation();
        }
      },
      true,
    );
  }
}
