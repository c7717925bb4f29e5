import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** The URL in the page view that is on screen, or null when there is none. */
export function getVisibleUrl(): string | null {
  return screen.queryByTestId('page')?.props['aria-valuetext'] ?? null;
}

export function getMountedPages() {
  return screen.queryAllByTestId('page', { includeHiddenElements: true });
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

/** FlashList recycles cells, so their order on screen is their `top`, not their order in the tree. */
function getCellTop(element: typeof screen.root | null): number {
  return element ? (StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent)) : 0;
}

/** The label of each visible row that names a sample host, from top to bottom. */
export function getRowLabels(): string[] {
  return screen
    .queryAllByLabelText(/, [\w.-]+\.example\b/)
    .sort((first, second) => getCellTop(first) - getCellTop(second))
    .map(row => row.props.accessibilityLabel);
}

export function getRowTitles() {
  return getRowLabels().map(label => label.split(', ')[0]);
}
