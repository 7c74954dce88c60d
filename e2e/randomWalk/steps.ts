import { randomLcg } from 'd3-random';
import { expect } from '../support/fixtures';
import { DAY_MS, divideRounded, getDate, listEntries, MINUTE_MS } from './referenceModel';

// Each step starts and ends on a tab, and makes the same change in the app and in `walk.model`.

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const AGGREGATION_LABELS = {
  avg: 'Average',
  sum: 'Total',
  min: 'Lowest',
  max: 'Highest',
  last: 'Latest',
  count: 'Count',
};

export function createRandom(seed: number) {
  const getFraction = randomLcg(seed);
  const pickInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));
  return { pickInteger, pickItem: items => items[pickInteger(0, items.length - 1)] };
}

export function pressControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).click();
}

export const getCard = (page, name) => page.getByRole('button', { name: new RegExp(`^${name} `) });

async function openDetail(page, name) {
  await pressControl(page, 'tab', 'Dashboard');
  await getCard(page, name).click();
}

async function submitSheet(page, buttonName = 'Save') {
  await pressControl(page, 'button', buttonName);
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** A number has three decimals, so that the app has to round it. */
function pickValue({ random }, { type }) {
  if (type === 'boolean') {
    return random.pickItem([
      { text: 'Yes', hundredths: 100 },
      { text: 'No', hundredths: 0 },
    ]);
  }
  if (type === 'rating') {
    const rating = random.pickInteger(1, 5);
    return { text: `${rating} of 5`, hundredths: rating * 100 };
  }
  const thousandths = random.pickInteger(-100_000, 400_000) * 5;
  return { text: String(thousandths / 1000), hundredths: divideRounded(thousandths, 10) };
}

/** Enters a value and a time in the last ten days, and returns the entry that Save should store. */
async function fillEntrySheet(walk, parameter) {
  const { page, model, random } = walk;
  const { text, hundredths } = pickValue(walk, parameter);
  const maxMinutesAgo = random.pickItem([12 * 60, 10 * 24 * 60]);
  const wallClockMs = model.nowMs - random.pickInteger(1, maxMinutesAgo) * MINUTE_MS;
  if (parameter.type === 'number') {
    await page.getByRole('textbox', { name: 'Value' }).fill(text);
  } else {
    await pressControl(page, 'radio', text);
  }
  await page.getByLabel(/^Date:/).fill(getDate(model, wallClockMs));
  await page.getByLabel(/^Time:/).fill(new Date(wallClockMs).toISOString().slice(11, 16));
  return { parameterName: parameter.name, wallClockMs, hundredths };
}

/** One time in five presses Undo; otherwise `entries` becomes the model's. */
async function keepOrUndo({ page, model, random }, entries) {
  if (random.pickInteger(1, 5) === 1) {
    await pressControl(page, 'button', 'Undo');
  } else {
    model.entries = entries;
  }
}

async function logThroughSheet(walk) {
  const { page, model, random } = walk;
  const parameter = random.pickItem(model.parameters);
  await pressControl(page, 'tab', 'Dashboard');
  await pressControl(page, 'button', `Log ${parameter.name}`);
  await expect(page.getByLabel(/^Date:/)).toHaveValue(getDate(model, model.nowMs));
  const entry = await fillEntrySheet(walk, parameter);
  await submitSheet(page);
  await keepOrUndo(walk, [...model.entries, entry]);
}

async function logWithOneTap(walk) {
  const { page, model, random } = walk;
  const parameter = random.pickItem(model.parameters.filter(({ type }) => type !== 'number'));
  const { text, hundredths } = pickValue(walk, parameter);
  const isYesterday = random.pickInteger(1, 3) === 1;
  await pressControl(page, 'tab', 'Log');
  await expect(page.getByLabel(/^Day:/)).toHaveValue(getDate(model, model.nowMs));
  if (isYesterday) {
    await pressControl(page, 'button', 'Previous day');
  }
  await pressControl(page, 'button', `Log ${parameter.name}: ${text}`);
  if (isYesterday) {
    await pressControl(page, 'button', 'Back to today');
  }
  const wallClockMs = model.nowMs - (isYesterday ? DAY_MS : 0);
  model.entries.push({ parameterName: parameter.name, wallClockMs, hundredths });
}

async function editOrDeleteEntry(walk) {
  const { page, model, random } = walk;
  const parameter = random.pickItem(model.parameters);
  const recentEntries = listEntries(model, parameter.name, 'All').slice(0, 5);
  if (recentEntries.length === 0) {
    return;
  }
  const rowIndex = random.pickInteger(0, recentEntries.length - 1);
  const entries = model.entries.filter(entry => entry !== recentEntries[rowIndex]);
  const entryRows = page.getByRole('button', { name: / \d\d:\d\d / });
  await openDetail(page, parameter.name);
  await pressControl(page, 'radio', 'All');
  await expect(page.getByText(/^All time/)).toBeVisible();
  await entryRows.nth(rowIndex).click();
  if (random.pickInteger(1, 3) === 1) {
    await submitSheet(page, 'Delete entry');
  } else {
    entries.push(await fillEntrySheet(walk, parameter));
    await submitSheet(page);
  }
  await keepOrUndo(walk, entries);
  await pressControl(page, 'button', 'Back');
}

async function changeAggregation({ page, model, random }) {
  const parameter = random.pickItem(model.parameters.filter(({ type }) => type !== 'boolean'));
  parameter.aggregation = random.pickItem(Object.keys(AGGREGATION_LABELS));
  await openDetail(page, parameter.name);
  await pressControl(page, 'button', 'Edit parameter');
  await pressControl(page, 'radio', AGGREGATION_LABELS[parameter.aggregation]);
  await pressControl(page, 'button', 'Save');
  await expect(page.getByRole('heading', { name: parameter.name })).toBeVisible();
  await pressControl(page, 'button', 'Back');
}

async function selectSetting(page, settingName, optionName) {
  await pressControl(page, 'tab', 'Settings');
  await page.getByRole('button', { name: settingName }).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
}

function changeWeekStart({ page, model, random }) {
  model.weekStart = random.pickInteger(0, 6);
  return selectSetting(page, 'Week starts on', WEEKDAY_NAMES[model.weekStart]);
}

function changeDayStart({ page, model, random }) {
  model.dayStartHour = random.pickInteger(0, 23);
  return selectSetting(page, 'Day starts at', `${model.dayStartHour}:00`.padStart(5, '0'));
}

/** The radio buttons of these tabs change the view and no data; Custom would open a sheet. */
async function browseTab({ page, random }) {
  await pressControl(page, 'tab', random.pickItem(['Calendar', 'Charts']));
  const radios = page.getByRole('radio').filter({ hasNotText: 'Custom' });
  for (let tapIndex = 0; tapIndex < 3; tapIndex += 1) {
    await radios.nth(random.pickInteger(0, 8)).click();
  }
}

/** A step that is listed several times is chosen that much more often. */
export const STEPS = [
  ...Array(4).fill(logThroughSheet),
  ...Array(2).fill(logWithOneTap),
  ...Array(2).fill(editOrDeleteEntry),
  changeAggregation,
  changeWeekStart,
  changeDayStart,
  browseTab,
];
