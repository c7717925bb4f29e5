import { screen } from '@testing-library/react-native';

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

/** The label of each visible row that names a sample host, from top to bottom. */
export function getRowLabels(): string[] {
  return screen
    .queryAllByLabelText(/, [\w.-]+\.example\b/)
    .map(row => row.props.accessibilityLabel);
}

export function getRowTitles() {
  return getRowLabels().map(label => label.split(', ')[0]);
}
