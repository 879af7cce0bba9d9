import { router } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EditorContext } from '@/context/EditorContext';
import { findFirstIssue } from '@/core/draft/editorRows';
import type { RuleName } from '@/core/validation/issue';
import { useDeleteDraft } from '@/hooks/data/draftQueries';
import { useSaveProgram } from '@/hooks/data/programQueries';
import { useDraft, type EditorSource } from '@/hooks/editor/useDraft';
import { useDraftAutosave } from '@/hooks/editor/useDraftAutosave';
import { useEditorView } from '@/hooks/editor/useEditorView';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { DiscardChangesDialog } from '../ui/DiscardChangesDialog';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { EditorList, type EditorListHandle } from './EditorList';
import { EditorOverlayView } from './EditorOverlayView';
import { EditorSaveBar } from './EditorSaveBar';

// Every new program starts in violation of these, so they show only after an attempt to save.
const SUBMIT_ONLY_RULES: RuleName[] = ['nameRequired', 'circuitRequired', 'itemRequired'];

export function ProgramEditor({ programId, ...source }: EditorSource & { programId: string }) {
  const { t } = useTranslation();
  const listRef = useRef<EditorListHandle>(null);
  const { draft, content, issues, timeline, isDirty, dispatchEdit, ...history } = useDraft(source);
  const { overlay, viewActions, expandToIssue, ...view } = useEditorView();
  const actions = useMemo(() => ({ ...viewActions, dispatchEdit }), [viewActions, dispatchEdit]);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const visibleIssues = useMemo(
    () => (wasSubmitted ? issues : issues.filter((issue) => !SUBMIT_ONLY_RULES.includes(issue.rule))),
    [issues, wasSubmitted],
  );

  const hasAutosaveFailed = useDraftAutosave(programId, isDirty ? content : null);
  const leaveGuard = useLeaveGuard(isDirty);
  const discardDraft = useDeleteDraft(programId, leaveGuard.confirmLeave);
  const saveProgram = useSaveProgram(programId, () => {
    leaveGuard.allowLeave();
    router.dismissTo(`/programs/${programId}`);
  });

  function handleSave() {
    Keyboard.dismiss();
    setWasSubmitted(true);
    const firstIssue = findFirstIssue(draft, issues);
    if (firstIssue) {
      expandToIssue(draft, firstIssue);
      void listRef.current?.scrollToIssue(firstIssue);
    } else {
      saveProgram.mutate(content);
    }
  }

  return (
    <EditorContext value={actions}>
      <Screen>
        <StackHeader title={t(source.savedProgram ? 'editor.editTitle' : 'editor.newTitle')}>
          <IconButton
            icon="arrow-undo-outline"
            label={t('editor.undo')}
            disabled={!history.canUndo}
            onPress={history.undoEdit}
          />
          <IconButton
            icon="arrow-redo-outline"
            label={t('editor.redo')}
            disabled={!history.canRedo}
            onPress={history.redoEdit}
          />
        </StackHeader>
        <EditorList ref={listRef} draft={draft} issues={visibleIssues} timeline={timeline} {...view} />
        <EditorSaveBar
          content={content}
          timeline={timeline}
          issues={visibleIssues}
          isSaving={saveProgram.isPending}
          hasSaveFailed={saveProgram.isError}
          hasAutosaveFailed={hasAutosaveFailed}
          onSave={handleSave}
        />
      </Screen>
      {overlay && <EditorOverlayView overlay={overlay} draft={draft} />}
      {leaveGuard.isConfirming && (
        <DiscardChangesDialog
          hasFailed={discardDraft.isError}
          onDiscard={() => discardDraft.mutate()}
          onCancel={leaveGuard.cancelLeave}
        />
      )}
    </EditorContext>
  );
}
