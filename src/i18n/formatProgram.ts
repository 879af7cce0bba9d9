import type { TFunction } from 'i18next';
import type { Mode } from '@/core/exercise/exercise';
import { clampToRange, LIMITS } from '@/core/limits';
import { listRoundValues } from '@/core/program/duration';
import type { CircuitItem } from '@/core/program/program';

const MAX_UNABBREVIATED_ROUNDS = 4;

/** Joins the present parts of a caption. */
export function joinCaption(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatEstimate(t: TFunction, estimatedSec: number): string {
  const minutes = Math.round(estimatedSec / 60);
  return minutes === 0 ? t('units.underOneMinute') : t('units.minutes', { count: minutes });
}

export function formatAmount(t: TFunction, mode: Mode, value: number): string {
  return t(`units.${mode}`, { count: value });
}

/** Formats the amount of `item` over all `rounds`, such as "20, 18 … 2 reps each side". */
export function formatItemAmount(t: TFunction, item: CircuitItem, rounds: number): string {
  const values = listRoundValues(item, clampToRange(rounds, LIMITS.rounds));
  const sequence =
    values.length > MAX_UNABBREVIATED_ROUNDS
      ? `${values[0]}, ${values[1]} … ${values.at(-1)}`
      : values.join(', ');
  const isLadder = item.stepPerRound !== 0 && values.length > 1;
  const amount = isLadder
    ? t(`units.${item.mode}Ladder`, { sequence })
    : formatAmount(t, item.mode, item.value);
  return item.eachSide ? t('units.eachSide', { amount }) : amount;
}

export function formatItemRest(t: TFunction, restSec: number): string {
  return restSec === 0 ? t('circuit.noRest') : t('circuit.itemRest', { seconds: restSec });
}

export function formatCircuitName(t: TFunction, name: string, circuitIndex: number): string {
  return name.trim() || t('circuit.defaultName', { number: circuitIndex + 1 });
}
