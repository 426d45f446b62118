import { createFakeOpenHomeRenderer } from '../fakes/fakeOpenHomeRenderer';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import { createFakeYamahaDevice } from '../fakes/fakeYamahaDevice';
import { createSimulation } from './createSimulation';
import { findViolations } from './findViolations';
import { SIMULATION_EVENTS } from './simulationEvents';

const TRACK_CHANGE_COUNT = Number(process.env.SIMULATION_TRACK_CHANGES ?? 40);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_MS = 120000 + TRACK_CHANGE_COUNT * 2000;

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

async function runEvents(simulation) {
  const { renderer, random, events, stalls } = simulation;
  while (renderer.history.length <= TRACK_CHANGE_COUNT && stalls.length === 0) {
    const name = random.pick(Object.keys(SIMULATION_EVENTS));
    const startMs = Date.now();
    await SIMULATION_EVENTS[name](simulation);
    events.push({ name, startMs, endMs: Date.now() });
    await simulation.playUntilNextEvent();
  }
}

test.each([
  ['a plain renderer', createFakeRenderer, {}],
  ['gmediarender', createFakeRenderer, { profile: 'gmediarender' }],
  ['Rygel', createFakeRenderer, { profile: 'rygel' }],
  [
    'a renderer without events or gapless',
    createFakeRenderer,
    {
      supportsEvents: false,
      supportsNextUri: false,
      requiresStopBeforeLoad: true,
      transitionMs: 400,
    },
  ],
  [
    'a renderer with broken gapless',
    createFakeRenderer,
    { nextUriBehavior: 'ignored' },
  ],
  ['a Yamaha amplifier', createFakeYamahaDevice, {}],
  ['an OpenHome renderer', createFakeOpenHomeRenderer, { maxTrackCount: 8 }],
  [
    'an OpenHome renderer without events',
    createFakeOpenHomeRenderer,
    { supportsEvents: false },
  ],
])(
  'no track is wrong, repeated or lost on %s',
  async (name, createDevice, options) => {
    const renderer = createDevice({ maxRequestCount: 100, ...options });
    const simulation = await createSimulation(renderer, SEED);

    await runEvents(simulation);

    expect(findViolations(simulation)).toEqual([]);
  },
  TIMEOUT_MS,
);
