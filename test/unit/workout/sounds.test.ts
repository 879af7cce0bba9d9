import { buildCircuit, buildItem } from '../../support/builders';
import { startWorkout, TestPlayer } from './testPlayer';

const TWO_ITEMS = [buildItem(), buildItem()];

function listStepSounds(...circuits) {
  const player = new TestPlayer(...circuits);
  while (player.getStatus().phase !== 'done') player.runForSeconds(1);
  return player.sounds.filter((sound) => sound !== 'tick');
}

test("work, rest, a round's end and the finish each have their own sound", () => {
  const sounds = listStepSounds(buildCircuit({ rounds: 2, items: TWO_ITEMS }));
  expect(sounds).toEqual(['work', 'rest', 'work', 'roundEnd', 'work', 'rest', 'work', 'finish']);
});

test('a zero item rest makes no second sound', () => {
  const items = [buildItem({ restAfterSec: 0 }), buildItem()];
  expect(listStepSounds(buildCircuit({ items }))).toEqual(['work', 'work', 'finish']);
});

test.each([
  ['round', [buildCircuit({ rounds: 2, restBetweenRoundsSec: 0 })]],
  ['circuit', [buildCircuit({ restAfterCircuitSec: 0 }), buildCircuit()]],
])('a %s that ends without a rest still plays roundEnd', (_, circuits) => {
  expect(listStepSounds(...circuits)).toEqual(['work', 'roundEnd', 'finish']);
});

test('the switch between sides is cued', () => {
  const items = [buildItem({ eachSide: true })];
  expect(listStepSounds(buildCircuit({ items }))).toEqual(['work', 'rest', 'work', 'finish']);
});

test('each of the last three seconds ticks once, whatever the update rate', () => {
  const player = startWorkout(buildCircuit());
  for (let elapsedMs = 0; elapsedMs < 20_000; elapsedMs += 250) player.tickAfter(250);
  expect(player.sounds).toEqual(['tick', 'tick', 'tick', 'finish']);
});

test('steps that passed in the background play no sound on return', () => {
  const player = startWorkout(buildCircuit({ rounds: 5, items: TWO_ITEMS }));
  player.tickAfter(130_000);
  expect(player.sounds).toEqual([]);
});

test('Done after a long reps step plays the rest sound', () => {
  const player = startWorkout(buildCircuit({ items: [buildItem({ mode: 'reps' }), buildItem()] }));
  player.nowMs += 45_000;
  player.sendCommand('complete');
  expect(player.sounds).toEqual(['rest']);
});

test('a change of step while paused plays no sound', () => {
  const player = startWorkout(buildCircuit({ items: TWO_ITEMS }));
  player.sendCommand('pause');
  player.sendCommand('skip');
  expect(player.sounds).toEqual([]);
});
