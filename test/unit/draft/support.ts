import { applyEdit } from '@/core/draft/applyEdit';
import { createDraft } from '@/core/draft/draft';
import { buildCircuit, buildItem, buildProgram } from '../../support/builders';

export function buildDraft(...circuits) {
  return createDraft(buildProgram({ circuits }));
}

/** Builds a draft from an outline such as "ab|c": one letter per exercise id, with "|" between circuits. */
export function parseOutline(outline) {
  const circuits = outline
    .split('|')
    .map((letters) => buildCircuit({ items: [...letters].map((exerciseId) => buildItem({ exerciseId })) }));
  return buildDraft(...circuits);
}

export function formatOutline({ circuits }) {
  return circuits.map(({ items }) => items.map((item) => item.exerciseId).join('')).join('|');
}

export function getLocation(draft, circuitIndex, itemIndex) {
  return { circuitKey: draft.circuits[circuitIndex].key, itemIndex };
}

export function editCircuit(draft, circuitIndex, edit) {
  return applyEdit(draft, { ...edit, circuitKey: draft.circuits[circuitIndex].key });
}

export function editItem(draft, [circuitIndex, itemIndex], edit) {
  return applyEdit(draft, { ...edit, location: getLocation(draft, circuitIndex, itemIndex) });
}
