import type { ZoomLevel } from 'src/domain/tabs/tab';

const ENLARGED_SCALE = 1.5;
const FITTING_PAGE_MIN_SCALE = 0.95;

/**
 * `fitScale` is the scale at which the page's width fits the screen. A page that already fits at
 * 100% is enlarged, so that the toggle always has a visible effect.
 */
export function getZoomScale(zoomLevel: ZoomLevel, fitScale: number): number {
  if (zoomLevel === 'fit') {
    return fitScale;
  }
  return fitScale < FITTING_PAGE_MIN_SCALE ? 1 : fitScale * ENLARGED_SCALE;
}
