import {
  getSwipeAction,
  type BarGesture,
  type SwipeAction,
} from 'src/domain/gestures/gestureRules';
import { useServices, useStores } from 'src/hooks/appContext';
import { useActivePage } from 'src/hooks/useActivePage';
import { useAppNavigation } from 'src/routes/routeTypes';

export function useMagicGestureHandler(): (gesture: BarGesture) => void {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { pageController, settings } = useStores();
  const { isLoaded } = useActivePage();

  const swipeHandlers: Record<SwipeAction, () => void> = {
    openAddress: () =>
      navigation.navigate('AddressBar', { focusedField: isLoaded ? 'find' : 'address' }),
    reload: pageController.reload,
    hideBar: () => settings.getState().updateSettings({ barHidden: true }),
    showBar: () => settings.getState().updateSettings({ barHidden: false }),
  };

  return gesture => {
    if (gesture === 'press') {
      pageController.toggleZoom();
    } else if (gesture === 'longPress') {
      haptics.playImpact('medium');
      navigation.navigate('MagicMenu');
    } else {
      swipeHandlers[getSwipeAction(gesture, settings.getState().barHidden)]();
    }
  };
}
