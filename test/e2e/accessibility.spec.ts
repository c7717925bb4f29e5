import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { SCENES, test } from 'test/e2e/scenes/sceneFixtures';

for (const scene of SCENES) {
  test(`axe finds nothing serious in ${scene.name}`, async ({ page, openScene }) => {
    await openScene(scene);

    // A frame holds a site's content, not the app's.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .exclude('iframe')
      .options({ iframes: false })
      .analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
    expect(seriousViolations).toEqual([]);
  });
}
