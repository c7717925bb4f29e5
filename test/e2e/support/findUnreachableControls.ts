import type { Page } from '@playwright/test';

/** Describes each control of the top screen that is too small, or cannot leave the top 40%. */
export function findUnreachableControls(page: Page) {
  return page.evaluate(async () => {
    await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const MIN_TARGET_SIZE = 44;
    const MIN_WIDTH_FOR_FULL_BAR = 375;
    const TOLERANCE = 0.6;
    const CONTROL_SELECTOR = '[role=button], [role=switch], [role=radio], button, input';

    /** How far the element moves down when its scroll views return to their start. */
    function getScrollOffset(element: Element | null): number {
      return element ? element.scrollTop + getScrollOffset(element.parentElement) : 0;
    }

    function getMinSize(control: Element, name: string) {
      const isInBar = control.closest('[role=toolbar]') !== null;
      if (isInBar && /^(Address,|Stop$)/.test(name)) {
        return { width: MIN_TARGET_SIZE, height: 28 };
      }
      const isNarrow =
        /^(Previous|Next) tab$/.test(name) || (isInBar && innerWidth < MIN_WIDTH_FOR_FULL_BAR);
      return { width: isNarrow ? 24 : MIN_TARGET_SIZE, height: MIN_TARGET_SIZE };
    }

    const controls = [...document.querySelectorAll(CONTROL_SELECTOR)].filter(
      control =>
        control.checkVisibility() &&
        !control.closest('[aria-hidden=true]') &&
        control.ariaLabel !== 'Dismiss',
    );
    if (controls.length === 0) {
      return ['the screen has no controls'];
    }
    return controls.flatMap(control => {
      const name = control.ariaLabel ?? control.textContent ?? '';
      const { top, left, right, width, height } = control.getBoundingClientRect();
      const lowestTop = top + getScrollOffset(control.parentElement);
      const minSize = getMinSize(control, name);
      return [
        lowestTop < innerHeight * 0.4 - TOLERANCE &&
          `${name}: top=${lowestTop} is in the reading area`,
        (left < -TOLERANCE || right > innerWidth + TOLERANCE) &&
          `${name}: left=${left} right=${right} is off the screen`,
        (width < minSize.width - TOLERANCE || height < minSize.height - TOLERANCE) &&
          `${name}: ${width} × ${height} is too small`,
      ].filter(Boolean);
    });
  });
}
