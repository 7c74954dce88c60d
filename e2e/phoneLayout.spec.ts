import { expect, test } from './support/fixtures';
import { listYogaDifferences } from './support/yogaLayout';

// Each text appears only after the screen has loaded its data.
const SCREENS = [
  ['/', 'Steps'],
  ['/log', 'Vitamin D'],
  ['/calendar', '28'],
  ['/charts', 'Water · Total'],
  ['/parameters/weight', 'Median'],
  ['/groups/body/entry', 'Save'],
];

for (const [path, loadedText] of SCREENS) {
  test(`Yoga lays out ${path} as the browser does`, async ({ page, openApp }) => {
    await openApp({ path, withSampleHistory: true, isPro: true });
    await expect(page.getByText(loadedText).first()).toBeVisible();
    await expect.poll(() => listYogaDifferences(page)).toEqual([]);
  });
}
