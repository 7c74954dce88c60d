import { runSql } from './support/database';
import { openTab } from './support/controls';
import { expect, expectNoAxeViolations, test } from './support/fixtures';
import { saveValue } from './support/logging';

const buildParameters = count =>
  Array.from({ length: count }, (_, index) => ({ name: `P${index + 1}` }));

const getHandle = (page, name) => page.getByRole('button', { name: `Move ${name}`, exact: true });

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragByMouse(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 5 });
  await page.mouse.up();
}

async function dragByTouch(page, from, to) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [from]);
  for (const ratio of [0.25, 0.5, 0.75, 1]) {
    await sendTouch('touchMove', [
      { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio },
    ]);
  }
  await sendTouch('touchEnd', []);
}

test('acceptance 1: a fresh install shows the empty prompt and no ads', async ({
  page,
  openApp,
}) => {
  await openApp();
  await expect(page.getByRole('button', { name: 'Create your first parameter' })).toBeVisible();
  await expectNoAxeViolations(page);
  // The fixture also fails the test on any request to another origin.
  for (const name of ['Log', 'Calendar', 'Charts', 'Settings', 'Dashboard']) {
    await openTab(page, name);
    await expect(page.getByRole('main')).not.toContainText(/sponsored|advertisement/i);
    await expect(page.locator('iframe, embed, object')).toHaveCount(0);
  }
});

test('a card changes when a value is logged from it, the Entry sheet or the Log tab', async ({
  page,
  openApp,
}) => {
  await openApp({
    parameters: [
      { name: 'Water', unit: 'ml', aggregation: 'sum', entries: [['2027-01-21T08:00', 250]] },
    ],
  });
  const card = page.getByRole('button', { name: /^Water/ });
  const usualAmount = page.getByRole('button', { name: 'Log Water: +250 ml' });

  await usualAmount.click();
  await expect(card).toContainText('500 ml');

  await page.getByRole('button', { name: 'Log Water', exact: true }).click();
  await saveValue(page, '100');
  await expect(card).toContainText('600 ml');

  await openTab(page, 'Log');
  await usualAmount.click();
  await openTab(page, 'Dashboard');
  await expect(card).toContainText('850 ml');
});

for (const [device, dragPointer] of Object.entries({ mouse: dragByMouse, touch: dragByTouch })) {
  test.describe(`by ${device}`, () => {
    test.use({ hasTouch: device === 'touch' });

    test('a dragged card keeps its new position after a reload', async ({ page, openApp }) => {
      await openApp({ parameters: buildParameters(4) });
      await page.getByRole('button', { name: 'Edit cards' }).click();
      await dragPointer(
        page,
        await getCenter(getHandle(page, 'P1')),
        await getCenter(getHandle(page, 'P3')),
      );
      await page.getByRole('button', { name: 'Done' }).click();
      const cards = page.getByRole('button', { name: /^P\d/ });
      await expect(cards).toContainText(['P2', 'P3', 'P1', 'P4']);
      await page.reload();
      await expect(cards).toContainText(['P2', 'P3', 'P1', 'P4']);
    });
  });
}

test('a card held at the bottom edge scrolls the page to the last position', async ({
  page,
  openApp,
}) => {
  await openApp({ parameters: buildParameters(30) });
  await page.getByRole('button', { name: 'Edit cards' }).click();
  await getHandle(page, 'P1').hover();
  await page.mouse.down();
  await page.mouse.move(360, 830, { steps: 5 });
  await expect(getHandle(page, 'P30')).toBeInViewport();
  // P30 moves to the left column once P1 has taken the last position.
  await expect
    .poll(async () => (await getHandle(page, 'P30').boundingBox()).x)
    .toBeLessThan(page.viewportSize().width / 2);
  await page.mouse.up();
  await expect
    .poll(() =>
      runSql(page, 'SELECT parameterId FROM dashboardCards ORDER BY position DESC LIMIT 1'),
    )
    .toEqual([{ parameterId: 'p1' }]);
});

test('a card is previewed while it is reconfigured, and saved as previewed', async ({
  page,
  openApp,
}) => {
  await openApp({
    parameters: [{ name: 'Steps', aggregation: 'sum', entries: [['2027-01-05T20:00', 4000]] }],
  });
  await page.getByRole('button', { name: 'Edit cards' }).click();
  await page.getByRole('button', { name: 'Edit Steps card' }).click();
  await page.getByRole('radio', { name: 'Month' }).click();
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText('4,000');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Steps 4,000 This month · total' })).toBeVisible();
});

test('removing the last card shows the no-cards state until Undo', async ({ page, openApp }) => {
  await openApp({ parameters: buildParameters(1) });
  await page.getByRole('button', { name: 'Edit cards' }).click();
  await page.getByRole('button', { name: 'Remove P1 card' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('heading', { name: 'No cards yet' })).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: /^P1/ })).toBeVisible();
});

test('a card without entries in its period opens the month of the latest one', async ({
  page,
  openApp,
}) => {
  await openApp({ parameters: [{ name: 'Run', entries: [['2021-06-30T07:00', 5.5]] }] });
  await page.getByRole('button', { name: /^Run/ }).click();
  await expect(page.getByText('June 2021')).toBeVisible();
});

test('a card leads to the sheet of its whole group', async ({ page, openApp }) => {
  const parameters = ['Systolic', 'Diastolic'].map(name => ({ name, group: 'Blood pressure' }));
  await openApp({ parameters });
  await page.getByRole('button', { name: 'Log Systolic' }).click();
  await page.getByRole('button', { name: 'Log all of Blood pressure' }).click();
  await expect(page.getByRole('textbox', { name: 'Systolic' })).toBeFocused();
  await page.keyboard.type('120\n80\n');
  await expect(page.getByText('2 of 2 logged')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
