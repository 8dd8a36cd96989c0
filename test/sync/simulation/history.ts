import { Dice } from './Dice';
import { check } from './Ledger';
import { furnish, USER_ACTIONS } from './userActions';
import { judge, judgePurge } from './verdict';
import { World } from './World';

const EVENTS_IN_A_HISTORY = 70;
const MOST_ROUNDS = 8;

/** Each name as many times as its weight. */
const weighted = (table): string[] =>
  Object.keys(table).flatMap(name => Array(table[name][0]).fill(name));

function actAtRandom(world: World, device) {
  const name = world.dice.pick(weighted(USER_ACTIONS));
  return world.act(device, name, USER_ACTIONS[name][1]);
}

const EVENTS = {
  use: [110, actAtRandom],
  sync: [50, (world, device) => world.sync(device)],
  'will be killed': [
    10,
    (world, device) =>
      world.killAfter(device, world.dice.below(world.dice.pick([12, 80]))),
  ],
  'goes offline': [
    4,
    (world, device) =>
      device.link.fail(world.dice.pick(['offline', 'signedOut'])),
  ],
  reconnects: [8, (_, device) => device.link.reconnect()],
  'has its clock set': [
    3,
    ({ dice }, device) => device.clock.advance({ days: dice.below(9) - 4 }),
  ],
  'waits weeks': [5, world => world.passDays(7 * (1 + world.dice.below(5)))],
  'finds a stray push landed': [4, world => world.strays.shift()?.()],
  'finds cursors expired': [3, world => world.zone.expireCursors()],
  'finds the zone wiped': [
    1,
    world => {
      world.ledger.wasWiped = true;
      world.replaceZone();
    },
  ],
};

async function storm(world: World, afterEvent) {
  const { dice, devices } = world;
  world.isStormy = true;
  world.meanwhile = async caller => {
    world.ledger.noteSyncWrites(caller);
    const device = dice.pick([caller, ...devices]);
    if (!device.isDead && dice.chance(0.12)) {
      await (device.isSyncing
        ? actAtRandom(world, device)
        : world.sync(device));
    }
  };
  for (let count = 0; count < EVENTS_IN_A_HISTORY; count++) {
    const [device, name] = [dice.pick(devices), dice.pick(weighted(EVENTS))];
    if (name !== 'use' && name !== 'sync') {
      world.story.push(`${device.name} ${name}`);
    }
    await EVENTS[name][1](world, device);
    await world.relaunchTheDead();
    afterEvent(world);
    // Often no time at all, so that stamps tie.
    world.passMinutes(dice.pick([0, 0, 1, 90]));
  }
  world.isStormy = false;
  world.meanwhile = async () => {};
}

async function syncUntilQuiet(world: World) {
  let quietInARow = 0;
  for (let turn = 0; quietInARow < world.devices.length; turn++) {
    check(turn < MOST_ROUNDS * world.devices.length, 'Diverged for ever');
    const device = world.devices[turn % world.devices.length];
    const pushesBefore = device.link.pushes.length;
    await world.sync(device);
    const { problem, waiting } = device.status();
    const isQuiet =
      !problem && waiting === 0 && device.link.pushes.length === pushesBefore;
    quietInARow = isQuiet ? quietInARow + 1 : 0;
  }
}

async function calm(world: World) {
  world.passMinutes(100);
  for (const device of world.devices) {
    device.beforeStep = () => {};
    device.link.reconnect();
    await world.act(device, 'closeEditor', USER_ACTIONS.closeEditor[1]);
  }
  world.zone.limits = {
    ...world.zone.limits,
    pageRecords: 200,
    requestRecords: 400,
  };
  await syncUntilQuiet(world);
}

/** Plays one history on the real services, and returns its fault with its story, or null. */
export async function playHistory(
  seed: number,
  { Zone = undefined, afterEvent = _world => {} } = {},
) {
  const dice = new Dice(seed);
  const world = new World(dice, Zone);
  const { random } = Math;
  // Record ids and writer ids come from here.
  Math.random = dice.roll;
  try {
    for (const name of ['phone', 'ipad', 'spare']) {
      const device = await world.addDevice(name);
      device.clock.advance({ days: dice.pick([0, 0, 0, -3, 2]) });
    }
    await world.act(world.devices[0], 'furnish', ({ device }) =>
      furnish(device),
    );
    for (const device of world.devices) {
      await world.sync(device);
    }

    await storm(world, afterEvent);
    await calm(world);
    await judge(world.ledger, world.devices);

    // A new device shows that iCloud alone holds everything.
    const newcomer = await world.addDevice('new');
    newcomer.clock.set(new Date(world.devices[0].clock.now()).toISOString());
    world.passDays(90);
    await syncUntilQuiet(world);
    await judge(world.ledger, world.devices);
    judgePurge(world.devices, world.zone);
    return null;
  } catch (error) {
    return {
      seed,
      fault: error.message,
      story: world.story.map((line, at) => `${at} ${line}`).join('\n'),
    };
  } finally {
    Math.random = random;
    world.devices.forEach(({ sqlite }) => sqlite.close());
    jest.clearAllTimers();
  }
}
