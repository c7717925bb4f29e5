/**
 * A sandboxed iframe runs in another process and takes the events of a mouse drag that enters it.
 * While a button is down, base.css makes iframes transparent to the pointer.
 */
export function installDragCapture(): void {
  for (const type of ['pointerdown', 'pointermove', 'pointerup', 'pointercancel'] as const) {
    window.addEventListener(
      type,
      ({ pointerType, buttons }) =>
        document.body.classList.toggle('is-dragging', pointerType === 'mouse' && buttons !== 0),
      { capture: true },
    );
  }
}
