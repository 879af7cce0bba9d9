import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useEditorActions } from '@/context/EditorContext';
import { RevealedIssueContext } from '@/context/RevealedIssueContext';
import { RowDragContext } from '@/context/RowDragContext';
import { ScrollContainerContext } from '@/context/ScrollContainerContext';
import type { Draft } from '@/core/draft/draft';
import { buildEditorRows, getIssueRowKey, type EditorRow } from '@/core/draft/editorRows';
import type { ValidationIssue } from '@/core/validation/issue';
import { useSettings } from '@/hooks/data/useSettings';
import { useEditorScrolling } from '@/hooks/editor/useEditorScrolling';
import { useRowDrag } from '@/hooks/editor/useRowDrag';
import { useRevealRequest } from '@/hooks/ui/useRevealRequest';
import { SPACE } from '@/theme/metrics';
import { ActionButton } from '../ui/ActionButton';
import { layout } from '../ui/layoutStyles';
import { DragPreview } from './DragPreview';
import { EditorRowView, type EditorViewProps } from './EditorRowView';
import { ProgramFields } from './ProgramFields';

export interface EditorListHandle {
  scrollToIssue(issue: ValidationIssue): Promise<void>;
}

interface EditorListProps extends EditorViewProps {
  ref: Ref<EditorListHandle>;
  draft: Draft;
  issues: ValidationIssue[];
}

function isPartOfDrag(row: EditorRow, draggedRow: EditorRow | null): boolean {
  if (draggedRow?.type === 'header') return row.circuit.key === draggedRow.circuit.key && row.type !== 'gap';
  return row.key === draggedRow?.key;
}

export function EditorList({ ref, draft, issues, ...viewProps }: EditorListProps) {
  const { t } = useTranslation();
  const { dispatchEdit } = useEditorActions();
  const { defaultRestSec } = useSettings();
  const { collapsedCircuitKeys, openPanel } = viewProps;
  const listRef = useRef<FlashListRef<EditorRow>>(null);
  const rows = useMemo(
    () => buildEditorRows(draft, issues, collapsedCircuitKeys),
    [draft, issues, collapsedCircuitKeys],
  );
  const { draggedRow, dragActions, previewY, indicatorY } = useRowDrag(listRef);
  const { viewportRef, scrollContainer, handleViewportLayout, scrollToRow } = useEditorScrolling(
    listRef,
    openPanel,
    draft.circuits,
  );
  const [revealRequest, revealIssue] = useRevealRequest();

  useImperativeHandle(ref, () => ({
    async scrollToIssue(issue) {
      await scrollToRow(getIssueRowKey(draft, issue));
      revealIssue(issue);
    },
  }));

  const header = (
    <ProgramFields
      name={draft.name}
      notes={draft.notes}
      nameIssue={issues.find(({ path }) => path[0] === 'name')}
      notesIssue={issues.find(({ path }) => path[0] === 'notes')}
      offersTemplates={draft.circuits.every((circuit) => circuit.items.length === 0)}
    />
  );
  const footer = (
    <ActionButton
      variant="dashed"
      icon="add"
      label={t('editor.addCircuit')}
      style={styles.addCircuit}
      onPress={() => dispatchEdit({ type: 'addCircuit', defaultRestSec })}
    />
  );

  return (
    <ScrollContainerContext value={scrollContainer}>
      <RevealedIssueContext value={revealRequest}>
        <RowDragContext value={dragActions}>
          <GestureHandlerRootView>
            <View ref={viewportRef} testID="editor.list" style={layout.fill} onLayout={handleViewportLayout}>
              <FlashList
                ref={listRef}
                data={rows}
                renderItem={({ item: row }) => (
                  <View style={isPartOfDrag(row, draggedRow) && styles.dragged} collapsable={false}>
                    <EditorRowView row={row} {...viewProps} />
                  </View>
                )}
                keyExtractor={(row) => row.key}
                getItemType={(row) => row.type}
                ListHeaderComponent={header}
                ListFooterComponent={footer}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.content}
              />
              {draggedRow && <DragPreview row={draggedRow} previewY={previewY} indicatorY={indicatorY} />}
            </View>
          </GestureHandlerRootView>
        </RowDragContext>
      </RevealedIssueContext>
    </ScrollContainerContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md },
  dragged: { opacity: 0.35 },
  addCircuit: { marginVertical: SPACE.md },
});
