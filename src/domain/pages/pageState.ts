import type { LoadFailure } from 'src/domain/pages/loadFailure';

/** A load that the app asked for and that has not committed. */
interface PageRequest {
  url: string;
  httpUrl: string | null;
  /** True when the tab was blank, as it becomes again if the load ends without a document. */
  isFirstLoad: boolean;
  hasStarted: boolean;
}

/** What a tab's page view is doing. Never stored. */
export interface PageState {
  phase: 'idle' | 'provisional' | 'committed';
  progress: number;
  request: PageRequest | null;
  /** The only source of the displayed address, the security icon and the HTTP banner. */
  committedUrl: string | null;
  mimeType: string;
  title: string;
  canGoBack: boolean;
  canGoForward: boolean;
  failure: LoadFailure | null;
  isBannerDismissed: boolean;
  /** True while the view loads the tab's stored URL, which is not a new visit. */
  isRestoring: boolean;
  terminationTimes: number[];
}

export const INITIAL_PAGE_STATE: PageState = {
  phase: 'idle',
  progress: 0,
  request: null,
  committedUrl: null,
  mimeType: '',
  title: '',
  canGoBack: false,
  canGoForward: false,
  failure: null,
  isBannerDismissed: false,
  isRestoring: false,
  terminationTimes: [],
};

const TERMINATION_WINDOW_MS = 60_000;
const MAX_TERMINATION_COUNT = 3;

export function addTermination(terminationTimes: number[], currentTime: number): number[] {
  return [
    ...terminationTimes.filter(time => currentTime - time < TERMINATION_WINDOW_MS),
    currentTime,
  ];
}

export function isCrashLoop(terminationTimes: number[]): boolean {
  return terminationTimes.length >= MAX_TERMINATION_COUNT;
}

/** True when the error page covers a document that Back can return to. */
export function isFailureDismissible({ failure, committedUrl }: PageState): boolean {
  return failure !== null && committedUrl !== null;
}
