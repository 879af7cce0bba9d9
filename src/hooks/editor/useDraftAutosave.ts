import { useEffect, useState } from 'react';
import { useStores } from '@/context/StoresContext';
import type { ProgramContent } from '@/core/program/program';
import { useInvalidate } from '../data/useInvalidate';

/** Stores `unsavedContent` on each change, or deletes the draft when it is null. Returns true after a failure. */
export function useDraftAutosave(programId: string, unsavedContent: ProgramContent | null): boolean {
  const { drafts } = useStores();
  const invalidate = useInvalidate();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const write = unsavedContent
      ? drafts.saveDraft(programId, unsavedContent)
      : drafts.deleteDraft(programId);
    write.then(
      () => setHasFailed(false),
      () => setHasFailed(unsavedContent !== null),
    );
  }, [drafts, programId, unsavedContent]);

  // Programs lists the drafts, and is not visible until the editor closes.
  useEffect(() => () => void invalidate(['drafts']), [invalidate]);

  return hasFailed;
}
