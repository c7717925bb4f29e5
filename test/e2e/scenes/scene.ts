import type { FrameLocator, Page } from '@playwright/test';
import type { PreviewOptions } from 'dev/previewOptions';
import type { Touchscreen } from 'test/e2e/support/createTouchscreen';
import type { User } from 'test/e2e/support/createUser';

export interface SceneTools {
  openApp(options: Partial<PreviewOptions>): Promise<void>;
  page: Page;
  touch: Touchscreen;
  user: User;
  webPage: FrameLocator;
}

/** One screen in one state. The screenshots, the reach test and the axe test all visit each. */
export interface Scene {
  name: string;
  options?: Partial<PreviewOptions>;
  open?(tools: SceneTools): Promise<unknown>;
  hasNoControls?: boolean;
  /** Text or a label that is visible once the scene is ready. */
  readyText: string | RegExp;
}
