import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { SwipeDirection } from 'src/domain/gestures/gestureRules';
import { runAndFlush } from 'test/screens/support/launchApp';

type Name = string | RegExp;

export const SWIPE_START = { absoluteX: 195, absoluteY: 760 };
export const SWIPE_ENDS = {
  up: { absoluteX: 195, absoluteY: 700 },
  down: { absoluteX: 195, absoluteY: 820 },
  left: { absoluteX: 135, absoluteY: 760 },
  right: { absoluteX: 255, absoluteY: 760 },
};

export function pressBarButton(label: string) {
  return runAndFlush(() => fireGestureHandler(getByGestureTestId(`${label}-press`)));
}

export function longPressBarButton(label: string) {
  return runAndFlush(() => fireGestureHandler(getByGestureTestId(`${label}-longPress`)));
}

export function swipeMagicButton(direction: SwipeDirection) {
  return runAndFlush(() =>
    fireGestureHandler(getByGestureTestId('Magic button-swipe'), [
      { state: State.BEGAN, ...SWIPE_START },
      { state: State.ACTIVE, ...SWIPE_ENDS[direction] },
      { state: State.END, ...SWIPE_ENDS[direction] },
    ]),
  );
}

export function pressControl(role: 'button' | 'radio' | 'switch', name: Name) {
  const control = screen.getByRole(role, { name });
  return runAndFlush(() => fireEvent.press(control));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Selects the action that VoiceOver lists as `actionLabel`. */
export function performAccessibilityAction(name: Name, actionLabel: string) {
  const element = screen.getByRole('button', { name });
  const action = element.props.accessibilityActions.find(({ label }) => label === actionLabel);
  if (!action) {
    throw new Error(`name=${name} has no accessibility action with actionLabel=${actionLabel}`);
  }
  const nativeEvent = { actionName: action.name };
  return runAndFlush(() => fireEvent(element, 'accessibilityAction', { nativeEvent }));
}

export function performAccessibilityTap(name: Name) {
  const element = screen.getByRole('button', { name });
  return runAndFlush(() => fireEvent(element, 'accessibilityTap'));
}

export function enterText(label: string, text: string) {
  const field = screen.getByLabelText(label);
  return runAndFlush(() => fireEvent.changeText(field, text));
}

export function submitField(label: string) {
  const field = screen.getByLabelText(label);
  return runAndFlush(() => fireEvent(field, 'submitEditing'));
}

export async function typeAddress(text: string) {
  await pressButton(/^Address, /);
  await enterText('Address', text);
}

export async function visitAddress(text: string) {
  await typeAddress(text);
  await submitField('Address');
}

/** Loads the first URL in the active tab and each other one in a new tab. */
export async function openTabs(firstUrl: string, ...otherUrls: string[]) {
  await visitAddress(firstUrl);
  for (const url of otherUrls) {
    await longPressBarButton('Tabs');
    await visitAddress(url);
  }
}

export async function chooseMenuItem(name: Name) {
  await longPressBarButton('Magic button');
  await pressButton(name);
}

export async function toggleMenuSwitch(name: string) {
  await longPressBarButton('Magic button');
  await pressControl('switch', name);
}

export async function openReadLater() {
  await chooseMenuItem('Saved Lists');
  await pressControl('radio', 'Read Later');
}
