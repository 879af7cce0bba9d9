import type { TFunction } from 'i18next';
import type { AiError } from '@/core/ai/aiError';
import type { ProgramChange } from '@/core/ai/programChange';
import type { ProgramWarning } from '@/core/ai/programWarnings';
import { getElementAt } from '@/core/collections';
import type { Range } from '@/core/limits';
import type { Circuit } from '@/core/program/program';
import { formatClock } from '@/core/text/formatClock';
import { formatInputError } from './formatError';
import { formatCircuitName } from './formatProgram';

type GetExerciseName = (exerciseId: string) => string;

/** Returns the message of `error` and, after failed retries, their cause. */
export function formatAiError(
  t: TFunction,
  { code, lastFailure }: AiError,
): { message: string; details: string[] } {
  const message = t(`ai.errors.${code}`);
  if (!lastFailure) return { message, details: [] };
  const cause =
    typeof lastFailure === 'string' ? t(`ai.errors.${lastFailure}`) : formatInputError(t, lastFailure);
  return { message, details: [cause] };
}

function formatRange({ min, max }: Range): string {
  return min === max ? String(min) : `${min}–${max}`;
}

export function formatProgramChange(
  t: TFunction,
  change: ProgramChange,
  circuits: Circuit[],
  getName: GetExerciseName,
): string {
  if (change.kind === 'swap') {
    const reason = t(`generator.conflicts.${change.reason}`);
    return t('generator.changes.swap', { from: getName(change.fromId), to: getName(change.toId), reason });
  }
  if (change.kind === 'removal') {
    return t('generator.changes.removal', {
      name: getName(change.exerciseId),
      reason: t(`generator.conflicts.${change.reason}`),
    });
  }
  if (change.kind === 'eachSide')
    return t('generator.changes.eachSide', { name: getName(change.exerciseId) });

  const circuit = formatCircuitName(t, getElementAt(circuits, change.circuitIndex).name, change.circuitIndex);
  if (change.kind === 'rounds')
    return t('generator.changes.rounds', { circuit, from: change.from, to: change.to });
  const key = change.kind === 'amounts' ? change.mode : (`${change.restKind}Rest` as const);
  return t(`generator.changes.${key}`, {
    circuit,
    from: formatRange(change.from),
    to: formatRange(change.to),
  });
}

/** `minutes` is fractional when it is the play time of a saved program. */
export function formatTargetTime(t: TFunction, minutes: number): string {
  return Number.isInteger(minutes) ? t('units.minutes', { count: minutes }) : formatClock(minutes * 60);
}

export function formatProgramWarning(
  t: TFunction,
  warning: ProgramWarning,
  minutes: number,
  getName: GetExerciseName,
): string {
  switch (warning.kind) {
    case 'playTime':
      return t(warning.differenceSec > 0 ? 'generator.warnings.tooLong' : 'generator.warnings.tooShort', {
        playTime: formatClock(warning.playTimeSec),
        difference: formatClock(Math.abs(warning.differenceSec)),
        target: formatTargetTime(t, minutes),
      });
    case 'conflict':
      return t('generator.warnings.conflict', {
        name: getName(warning.exerciseId),
        reason: t(`generator.conflicts.${warning.reason}`),
      });
    case 'unchecked':
      return t('generator.warnings.unchecked', { name: getName(warning.exerciseId) });
  }
}
