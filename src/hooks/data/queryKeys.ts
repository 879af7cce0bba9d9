import type { AiProvider } from '@/core/ai/aiClient';
import type { ProgramFilter } from '@/core/program/program';

/** The first element of a query key. A mutation invalidates whole scopes. */
export type QueryScope = 'programs' | 'drafts' | 'exercises' | 'history';

export const queryKeys = {
  stores: ['stores'],
  settings: ['settings'],
  apiKey: (provider: AiProvider | null) => ['apiKey', provider],
  programSummaries: (filter: ProgramFilter) => ['programs', 'summaries', filter],
  program: (id: string) => ['programs', 'detail', id],
  recentExerciseIds: ['programs', 'recentExerciseIds'],
  editorSource: (programId: string) => ['editorSource', programId],
  drafts: ['drafts'],
  exercises: ['exercises', 'list'],
  animationVersions: (exerciseId: string) => ['exercises', 'versions', exerciseId],
  referencingPrograms: (exerciseId: string) => ['referencingPrograms', exerciseId],
  animation: (id: string | null) => ['animation', id],
  history: ['history', 'all'],
  programHistory: (programId: string) => ['history', 'program', programId],
};
