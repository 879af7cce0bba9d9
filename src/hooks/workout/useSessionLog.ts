import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import { countOutcomes, type PlayerState } from '@/core/workout/player';
import { useInvalidate } from '../data/useInvalidate';

/**
 * Writes the log at the start, at each step and on exit. Its status is "abandoned" until `isDone`,
 * so that a killed app leaves a true log.
 */
export function useSessionLog(programId: string, state: PlayerState, isDone: boolean) {
  const { sessionLogs } = useStores();
  const invalidate = useInvalidate();
  const [id] = useState(useServices().createId);
  const [startedAtMs] = useState(state.wallClockMs);
  const [hasFailed, setHasFailed] = useState(false);

  function saveLog() {
    const write = sessionLogs.saveLog({
      id,
      programId,
      startedAt: new Date(startedAtMs).toISOString(),
      endedAt: new Date(startedAtMs + state.elapsedMs).toISOString(),
      status: isDone ? 'finished' : 'abandoned',
      ...countOutcomes(state.outcomes),
    });
    return write.then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }

  const saveLatestLog = useEffectEvent(saveLog);
  useEffect(() => void saveLatestLog(), [state.stepIndex]);
  useEffect(() => () => void saveLatestLog().then(() => invalidate(['history', 'programs'])), [invalidate]);

  return { hasFailed, saveLog };
}
