import { useContext } from 'react';
import { TextScaleContext } from 'src/hooks/appContext';

/** The largest system text size below the accessibility sizes. */
const MAX_STANDARD_TEXT_SCALE = 1.4;

export function useTextScale(): number {
  return useContext(TextScaleContext);
}

/** True when side-by-side layouts should stack. */
export function useIsLargeText(): boolean {
  return useTextScale() > MAX_STANDARD_TEXT_SCALE;
}
