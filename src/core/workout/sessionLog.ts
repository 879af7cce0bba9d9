export const SESSION_STATUSES = ['finished', 'abandoned'] as const;

export interface SessionLog {
  id: string;
  programId: string;
  startedAt: string;
  endedAt: string;
  completedCount: number;
  skippedCount: number;
  status: (typeof SESSION_STATUSES)[number];
}

export interface HistoryEntry extends SessionLog {
  /** Null when the program has been deleted. */
  programName: string | null;
}
