import { deriveChoices } from '@/core/ai/deriveChoices';
import { buildCircuit, buildItem, buildProgram } from '../../support/builders';
import { buildCatalogItem, exercisesById } from './helpers';

function deriveFromItems(items, rounds = 1) {
  return deriveChoices(buildProgram({ circuits: [buildCircuit({ items, rounds })] }), exercisesById);
}

describe('deriveChoices', () => {
  it('takes the level of the hardest exercise', () => {
    expect(deriveFromItems([buildCatalogItem('Push-up'), buildCatalogItem('Squat')]).level).toBe(
      'intermediate',
    );
  });

  it('takes the default level if no exercise has traits', () => {
    expect(deriveFromItems([buildItem()]).level).toBe('beginner');
  });

  it.each([
    [30, 1, 0.5],
    [300, 3, 16],
    [600, 20, 209.5],
  ])('converts %d s for %d rounds to %d minutes', (value, rounds, expectedMinutes) => {
    expect(deriveFromItems([buildItem({ value })], rounds).minutes).toBe(expectedMinutes);
  });
});
