import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Program } from '@/core/program/program';
import { getPhase } from '@/core/workout/player';
import { buildSteps } from '@/core/workout/steps';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { usePlayer } from '@/hooks/workout/usePlayer';
import { usePlayerSounds } from '@/hooks/workout/usePlayerSounds';
import { useSessionLog } from '@/hooks/workout/useSessionLog';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { PlayerScreen } from './PlayerScreen';
import { SummaryScreen } from './SummaryScreen';

export function WorkoutSession({ program }: { program: Program }) {
  const { t } = useTranslation();
  const [steps] = useState(() => buildSteps(program.circuits));
  const { state, sendCommand } = usePlayer(steps);
  const isDone = getPhase(steps, state) === 'done';
  const sessionLog = useSessionLog(program.id, state, isDone);
  usePlayerSounds(steps, state);

  const [wasRunningBeforeExit, setWasRunningBeforeExit] = useState(false);
  const leaveGuard = useLeaveGuard(!isDone, () => {
    setWasRunningBeforeExit(!state.isPaused);
    sendCommand('pause');
  });

  function cancelExit() {
    leaveGuard.cancelLeave();
    if (wasRunningBeforeExit) sendCommand('resume');
  }

  if (isDone) {
    return (
      <SummaryScreen
        programName={program.name}
        state={state}
        hasLogFailed={sessionLog.hasFailed}
        onRetryLog={() => void sessionLog.saveLog()}
      />
    );
  }
  return (
    <>
      <PlayerScreen circuits={program.circuits} steps={steps} state={state} onCommand={sendCommand} />
      {leaveGuard.isConfirming && (
        <ConfirmDialog
          title={t('player.exitTitle')}
          message={t('player.exitMessage')}
          confirmLabel={t('player.exit')}
          onConfirm={leaveGuard.confirmLeave}
          onCancel={cancelExit}
        />
      )}
    </>
  );
}
