import { openTab } from './support/controls';
import { runSql } from './support/database';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

const STEPS = {
  name: 'Steps',
  aggregation: 'sum',
  entries: [
    ['2027-01-21T09:00', 2500],
    ['2027-01-21T12:00', 3500],
  ],
};
const TEN_PARAMETERS = [
  STEPS,
  ...Array.from({ length: 9 }, (_, index) => ({ name: `Measure ${index + 1}` })),
];
const GRACE_PERIOD_MS = 7 * 24 * 60 * 60_000;

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
const getUpgradeSheet = page => page.getByRole('dialog', { name: 'Daynotch Pro' });
const getProStatus = page => page.getByRole('button', { name: /^Daynotch Pro/ });
const updateStandIn = (page, changes) =>
  page.evaluate(state => window.devTools.billing.updateState(state), changes);

async function purchaseAndContinue(page) {
  await getButton(page, 'Get Pro').click();
  await getButton(page, 'Continue').click();
}

async function saveParameter(page, name) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save').click();
}

async function expectUpgradeReason(page, control, reason) {
  await control.click();
  await expect(getUpgradeSheet(page).getByRole('heading', { name: reason })).toBeVisible();
  await getButton(getUpgradeSheet(page), 'Close').click();
}

test('acceptance 4: the 11th parameter opens the Upgrade sheet and is not created', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/log', parameters: TEN_PARAMETERS });
  await expectUpgradeReason(page, getButton(page, 'New parameter'), 'Track more than 10');
  await openTab(page, 'Settings');
  await expect(getProStatus(page)).toContainText('10 of 10 parameters');
});

test('acceptance 11: 6000 against at least 8000 a day shows 75%', async ({ page, openApp }) => {
  await openApp({ path: '/goals?parameterId=steps', parameters: [STEPS], isPro: true });
  await page.getByRole('textbox', { name: 'Target' }).fill('8000');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'At least 8,000 a day' })).toContainText('75%');
  await expectNoAxeViolations(page);
  await page.goto('/parameters/steps');
  await expect(page.getByRole('progressbar', { name: 'Goal progress' })).toHaveAttribute(
    'aria-valuenow',
    '75',
  );
});

test('each Pro control shows a lock and opens the Upgrade sheet', async ({ page, openApp }) => {
  const expectLock = (label, reason) =>
    expectUpgradeReason(page, page.getByLabel(`${label}, needs Pro`), reason);
  await openApp({ path: '/parameters/steps', parameters: [STEPS] });
  await expectLock('Bar', 'Bar charts are part of Pro');
  await expectLock('Time of day', 'Time of day is part of Pro');
  await expectLock('Set a goal', 'Goals are part of Pro');
  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await expectLock('Goals', 'Goals are part of Pro');
  await expectLock('Widgets', 'Widgets are part of Pro');
  await openTab(page, 'Charts');
  await expectLock('Overview', 'Overview is part of Pro');
});

test('a link shows a free user no goals', async ({ page, openApp }) => {
  const goals = [{ comparison: 'atLeast', target: 8000, period: 'day' }];
  await openApp({ path: '/goals?parameterId=steps', parameters: [{ ...STEPS, goals }] });
  await expect(page.getByRole('heading', { name: 'Goals are part of Pro' })).toBeVisible();
  await expect(page.getByText('8,000')).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a purchase that outlasts the timeout shows an error and then succeeds', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/upgrade' });
  await page.getByRole('radio', { name: 'Monthly · $2.99' }).click();
  await updateStandIn(page, { delayMs: 600_000 });
  await getButton(page, 'Get Pro').click();
  await expect(getButton(page, 'Waiting for the store…')).toBeDisabled();
  await page.clock.fastForward(10_000);
  await expect(page.getByRole('alert')).toContainText('The store is taking too long');
  await page.clock.fastForward(600_000);
  await expect(page.getByRole('heading', { name: 'Pro is active' })).toBeVisible();
});

test('a dismissed Upgrade sheet leaves no continuation for the next one', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/settings' });
  await expectUpgradeReason(page, page.getByLabel('Goals, needs Pro'), 'Goals are part of Pro');
  await getProStatus(page).click();
  await getButton(page, 'Get Pro').click();
  await getButton(page, 'Done').click();
  await expect(getProStatus(page)).toContainText('Active');
  await expect(page).toHaveURL('/settings');
});

test('nothing is lost from purchase through an outage to restore', async ({ page, openApp }) => {
  const goalCard = page.getByRole('button', { name: 'At least 12,000 a month' });
  await openApp({ path: '/log', parameters: TEN_PARAMETERS });

  await test.step('the purchase continues to the 11th parameter', async () => {
    await getButton(page, 'New parameter').click();
    await purchaseAndContinue(page);
    await saveParameter(page, 'Eleventh');
    await getButton(page, 'New parameter').click();
    await saveParameter(page, 'Twelfth');
  });

  await test.step('a goal is set', async () => {
    await openTab(page, 'Settings');
    await getButton(page, 'Goals').click();
    await getButton(page, 'Set a goal').click();
    await page.getByRole('textbox', { name: 'Target' }).fill('12000');
    await page.getByRole('radio', { name: 'Each month' }).click();
    await getButton(page, 'Save').click();
    await expect(goalCard).toContainText('50%');
  });

  await updateStandIn(page, { hasOutage: true });
  const [{ proCheckedAt }] = await runSql(page, 'SELECT proCheckedAt FROM settings');

  await test.step('Pro holds after 7 days of outage', async () => {
    await page.clock.setFixedTime(proCheckedAt + GRACE_PERIOD_MS);
    await page.goto('/settings');
    await expect(getProStatus(page)).toContainText('Active · confirmed 21 Jan');
  });

  await test.step('Pro ends a minute later', async () => {
    await page.clock.setFixedTime(proCheckedAt + GRACE_PERIOD_MS + 60_000);
    await expect(page.getByLabel('Goals, needs Pro')).toBeVisible();
    await getButton(page, 'Parameters').click();
    await expect(page.getByRole('button', { name: 'Edit Twelfth' })).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('restore brings the goal back', async () => {
    await updateStandIn(page, { hasOutage: false });
    await getButton(page, 'Restore purchases').click();
    await expect(page.getByRole('status')).toHaveText('Pro is restored');
    await getButton(page, 'Goals').click();
    await expect(goalCard).toContainText('50%');
  });
});
