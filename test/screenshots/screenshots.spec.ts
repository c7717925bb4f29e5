import { SCENES, test } from 'test/e2e/scenes/sceneFixtures';

const LARGEST_TEXT_SCALE = 3.571;

/** Between them these cover each theme, width, hand and text size. Private scenes are in SCENES. */
const VARIANTS = [
  { name: '390-light', width: 390, height: 844, colorScheme: 'light', options: {} },
  { name: '390-dark', width: 390, height: 844, colorScheme: 'dark', options: {} },
  {
    name: '440-dark-left',
    width: 440,
    height: 956,
    colorScheme: 'dark',
    options: { hand: 'left' },
  },
  { name: '320-light', width: 320, height: 568, colorScheme: 'light', options: {} },
  {
    name: '320-dark-largest',
    width: 320,
    height: 568,
    colorScheme: 'dark',
    options: { textScale: LARGEST_TEXT_SCALE },
  },
  {
    name: '390-light-largest-left',
    width: 390,
    height: 844,
    colorScheme: 'light',
    options: { textScale: LARGEST_TEXT_SCALE, hand: 'left' },
  },
  { name: 'landscape-light', width: 844, height: 390, colorScheme: 'light', options: {} },
] as const;

for (const { name, width, height, colorScheme, options } of VARIANTS) {
  test.describe(name, () => {
    test.use({ viewport: { width, height }, colorScheme, deviceScaleFactor: 2 });

    for (const scene of SCENES) {
      test(scene.name, async ({ page, openScene }) => {
        await openScene(scene, options);
        await page.screenshot({ path: `screenshots/${name}/${scene.name}.png` });
      });
    }
  });
}
