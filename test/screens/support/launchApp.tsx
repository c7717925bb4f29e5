import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, type AppStateStatus } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from 'src/App';
import { createEmitter } from 'src/services/createEmitter';
import { createFakeServices, type FakeServices } from 'test/fakes/createFakeServices';
import { createFakeWeb, FakeReaderView, type FakePage } from 'test/screens/support/createFakeWeb';
import { SAMPLE_PAGES } from 'test/screens/support/samplePages';

export const LARGEST_TEXT_SCALE = 3.571;
/** Covers a few frames and chained zero-delay timers, and no timeout of the app. */
const FLUSH_DURATION_MS = 20;
const FLUSH_PASS_COUNT = 3;
const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'warn'] as const;
const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// React captures a stack for each element that it creates, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

const logLines: string[] = [];

beforeEach(() => {
  jest.useFakeTimers();
  for (const method of CONSOLE_METHODS) {
    jest.spyOn(console, method).mockImplementation((...parts) => logLines.push(parts.join(' ')));
  }
});

// Any console output, an act() warning included, fails the test that caused it.
afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
  expect(logLines.splice(0)).toEqual([]);
});

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then the renders, effects, promises and zero-delay timers that it causes. */
export async function runAndFlush(action: () => unknown) {
  await act(async () => void action());
  for (let passIndex = 0; passIndex < FLUSH_PASS_COUNT; passIndex += 1) {
    await advanceTime(FLUSH_DURATION_MS);
  }
}

function installAppState() {
  const emitters = { change: createEmitter<AppStateStatus>(), memoryWarning: createEmitter() };
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => ({
    remove: emitters[type].subscribe(listener),
  }));
  return {
    setAppState: (appState: AppStateStatus) =>
      runAndFlush(() => {
        AppState.currentState = appState;
        emitters.change.emit(appState);
      }),
    emitMemoryWarning: () => runAndFlush(() => emitters.memoryWarning.emit(undefined)),
  };
}

interface LaunchOptions {
  services?: FakeServices;
  pages?: Record<string, FakePage>;
  textScale?: number;
}

export async function launchApp(options: LaunchOptions = {}) {
  const { services = createFakeServices(), textScale = 1 } = options;
  const pagesByUrl = { ...SAMPLE_PAGES, ...options.pages };
  const { requestedUrls, ...web } = createFakeWeb(services.pageEngine, pagesByUrl);
  const appState = installAppState();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  const getActiveTabId = () => String(services.pageEngine.getCalls('setActiveTabId').at(-1)?.[0]);
  const emitPageEvent = (event: object) =>
    runAndFlush(() => services.pageEngine.emit({ tabId: getActiveTabId(), ...event }));

  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App
        services={{
          ...services,
          ...web,
          ReaderView: FakeReaderView,
          useTextScale: () => textScale,
        }}
      />
    </SafeAreaProvider>,
  );
  await runAndFlush(jest.runAllTicks);

  return {
    ...services,
    ...appState,
    /** Assign an entry to change how the next load of its URL ends. */
    pagesByUrl,
    /** Every page load, reloads included, oldest first. */
    requestedUrls,
    logLines,
    getActiveTabId,
    getAnnouncements: () => announce.mock.calls.map(([message]) => message),
    emitPageEvent,
    longPressLink: (url: string) =>
      emitPageEvent({
        type: 'messagePosted',
        data: JSON.stringify({ type: 'linkLongPressed', url, text: 'Link text' }),
      }),
  };
}

export type LaunchedApp = Awaited<ReturnType<typeof launchApp>>;

/** Terminates `app`, and starts a second App over its storage, files, rule lists and cloud. */
export function relaunchApp(app: LaunchedApp) {
  const { storage, fileSystem, contentBlocker, syncStore, pagesByUrl } = app;
  screen.unmount();
  jest.clearAllTimers();
  const services = { ...createFakeServices(storage), fileSystem, contentBlocker, syncStore };
  return launchApp({ services, pages: pagesByUrl });
}
