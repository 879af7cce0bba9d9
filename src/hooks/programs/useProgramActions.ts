import { useCallback, useState } from 'react';
import type { Program } from '@/core/program/program';
import { useDuplicateProgram } from '../data/programQueries';
import { useShareProgram } from './useShareProgram';

export type NamedProgram = Pick<Program, 'id' | 'name'>;
export type ProgramActions = ReturnType<typeof useProgramActions>;

interface ProgramOverlay {
  type: 'menu' | 'rename' | 'delete';
  program: NamedProgram;
}

/** The state behind a program's menu, which `ProgramActionOverlays` renders. */
export function useProgramActions(onDuplicated?: (id: string) => void) {
  const [overlay, setOverlay] = useState<ProgramOverlay | null>(null);
  return {
    overlay,
    setOverlay,
    openMenu: useCallback((program: NamedProgram) => setOverlay({ type: 'menu', program }), []),
    shareProgram: useShareProgram(),
    duplicateProgram: useDuplicateProgram(onDuplicated),
  };
}
