import { expect } from '@playwright/test';
import { SCENES, test } from 'test/e2e/scenes/sceneFixtures';
import { findUnreachableControls } from 'test/e2e/support/findUnreachableControls';

/** The scene is opened once and resized, which also shows that each screen survives a rotation. */
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 440, height: 956 },
  { width: 844, height: 390 },
];

for (const scene of SCENES.filter(({ hasNoControls }) => !hasNoControls)) {
  test(`every control of ${scene.name} is large enough and within reach`, async ({
    page,
    openScene,
  }) => {
    await openScene(scene);

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await expect
        .poll(() => findUnreachableControls(page), {
          message: `at ${viewport.width} × ${viewport.height}`,
        })
        .toEqual([]);
    }
  });
}
