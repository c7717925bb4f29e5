import type { EdgeInsets } from 'react-native-safe-area-context';

/** The longest side of an iPhone with a Home button is 736 pt. */
const MAX_HOME_BUTTON_PHONE_LENGTH = 736;

export function getSafeAreaInsets(width: number, height: number): EdgeInsets {
  const isLandscape = width > height;
  if (Math.max(width, height) <= MAX_HOME_BUTTON_PHONE_LENGTH) {
    return { top: isLandscape ? 0 : 20, right: 0, bottom: 0, left: 0 };
  }
  return isLandscape
    ? { top: 0, right: 59, bottom: 21, left: 59 }
    : { top: 59, right: 0, bottom: 34, left: 0 };
}
