import type { PreviewOptions } from 'dev/previewOptions';
import { BROWSER_SCENES } from 'test/e2e/scenes/browserScenes';
import { LIST_SCENES } from 'test/e2e/scenes/listScenes';
import type { Scene } from 'test/e2e/scenes/scene';
import { test as baseTest } from 'test/e2e/support/fixtures';

export const SCENES = [...BROWSER_SCENES, ...LIST_SCENES];

interface SceneFixtures {
  openScene(scene: Scene, options?: Partial<PreviewOptions>): Promise<void>;
}

export const test = baseTest.extend<SceneFixtures>({
  // Without animations, a scene is in its final state as soon as its text is visible.
  contextOptions: { reducedMotion: 'reduce' },
  async openScene({ page, touch, user, webPage, openApp }, provide) {
    await provide(async ({ options: sceneOptions, open, readyText }, options) => {
      await openApp({ ...sceneOptions, ...options });
      await open?.({ openApp, page, touch, user, webPage });
      await page
        .getByText(readyText, { exact: true })
        .or(page.getByLabel(readyText, { exact: true }))
        .filter({ visible: true })
        .first()
        .waitFor();
      await page.evaluate(async () => {
        await document.fonts.ready;
        await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      });
    });
  },
});
