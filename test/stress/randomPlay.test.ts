import { range } from 'es-toolkit/math';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { createPlayDays } from '../../dev/recordBuilders';
import { launchApp } from '../helpers/appHarness';
import { checkInvariants, createAppModel } from './appModel';
import { pickRandomAction } from './randomActions';

const ACTIONS_PER_SEED = 500;
const SEED_COUNT = Number(process.env.STRESS_SEED_COUNT ?? 1);
const TIMEOUT_MS = 10 * 60_000;

test.each(range(1, SEED_COUNT + 1))(
  `the invariants hold through ${ACTIONS_PER_SEED} random actions from seed %i`,
  async seed => {
    const generator = mersenne(seed);
    jest.spyOn(Math, 'random').mockImplementation(() => uniformFloat64(generator));
    const device = await launchApp({
      settings: { dailyLimitMin: 10 },
      playDays: createPlayDays([580]),
    });
    const model = createAppModel();

    for (const actionIndex of range(ACTIONS_PER_SEED)) {
      const action = pickRandomAction();
      const description = `Action ${actionIndex}, "${action.name}" on ${model.screenName}`;
      try {
        await action.run({ model, device });
        checkInvariants(model, device);
      } catch (error) {
        throw new Error(`${description}: ${error.message}`, { cause: error });
      }
    }

    expect([...model.visitedScreens]).toEqual(expect.arrayContaining(['CardPlay', 'Settings']));
  },
  TIMEOUT_MS,
);
