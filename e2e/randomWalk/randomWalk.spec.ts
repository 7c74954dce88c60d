import { expect, test } from '../support/fixtures';
import { computeStatistics, MINUTE_MS, type ReferenceModel } from './referenceModel';
import { createRandom, getCard, pressControl, STEPS } from './steps';

const SEED = Number(process.env.WALK_SEED ?? 1);
const STEP_COUNT = Number(process.env.WALK_STEP_COUNT ?? 30);
// The walk crosses the new year and ends before Berlin's offset changes.
const START_TIME = '2026-12-29T09:00';
const OFFSET_MS = 60 * MINUTE_MS;
const CLOCK_POLL_INTERVAL_MS = 1000;

async function advanceClock({ page, model, random }) {
  model.nowMs += random.pickInteger(1, 6 * 60) * MINUTE_MS;
  await page.clock.setSystemTime(model.nowMs - OFFSET_MS);
  await page.clock.fastForward(CLOCK_POLL_INTERVAL_MS);
}

async function expectReferenceFigures({ page, model }, parameter) {
  const card = getCard(page, parameter.name);
  const cardFigure = computeStatistics(model, parameter, 'Week')[parameter.aggregation];
  await expect(card).toHaveAccessibleName(new RegExp(`^${parameter.name} ${cardFigure} `));
  // A page load shows that the figures come from what was stored.
  await page.goto(`/parameters/${parameter.name.toLowerCase()}`);
  const cells = page.getByLabel(/^(Count|Sum|Average|Min|Max|Latest): /);
  const readFigures = () =>
    cells.evaluateAll(elements => elements.map(element => element.ariaLabel.split(' ')[1]));
  for (const period of ['Day', 'Week', 'Month', 'All']) {
    await pressControl(page, 'radio', period);
    await expect
      .poll(readFigures, `${parameter.name}, ${period}`)
      .toEqual(Object.values(computeStatistics(model, parameter, period)));
  }
  await pressControl(page, 'button', 'Back');
}

test(`a random walk with seed ${SEED} ends with the reference's figures`, async ({
  page,
  openApp,
}) => {
  test.slow();
  const model: ReferenceModel = {
    nowMs: Date.parse(`${START_TIME}Z`),
    weekStart: 1,
    dayStartHour: 0,
    parameters: [
      { name: 'Balance', type: 'number', aggregation: 'sum' },
      { name: 'Mood', type: 'rating', aggregation: 'avg' },
      { name: 'Workout', type: 'boolean', aggregation: 'sum' },
    ],
    entries: [],
  };
  const walk = { page, model, random: createRandom(SEED) };
  await openApp({ now: `${START_TIME}+01:00`, isPro: true, parameters: model.parameters });

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const runStep = walk.random.pickItem(STEPS);
    await advanceClock(walk);
    await test.step(`${stepIndex}: ${runStep.name}`, () => runStep(walk));
  }

  expect(model.entries.length).toBeGreaterThan(0);
  await pressControl(page, 'tab', 'Dashboard');
  for (const parameter of model.parameters) {
    await expectReferenceFigures(walk, parameter);
  }
});
