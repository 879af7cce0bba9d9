import { dequal } from 'dequal';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import type { EditorOverlay, EditorPanel } from '@/context/EditorContext';
import { toggleElement } from '@/core/collections';
import type { Draft } from '@/core/draft/draft';
import { locateIssue } from '@/core/draft/editorRows';
import type { ValidationIssue } from '@/core/validation/issue';

/** What is expanded, collapsed or overlaid in the editor. None of it is saved or undone. */
export function useEditorView() {
  const [overlay, setOverlay] = useState<EditorOverlay | null>(null);
  const [openPanel, setOpenPanel] = useState<EditorPanel | null>(null);
  const [collapsedCircuitKeys, setCollapsedCircuitKeys] = useState<number[]>([]);

  const viewActions = useMemo(
    () => ({
      showOverlay(newOverlay: EditorOverlay | null) {
        Keyboard.dismiss();
        setOverlay(newOverlay);
      },
      togglePanel: (panel: EditorPanel) => setOpenPanel((current) => (dequal(current, panel) ? null : panel)),
      toggleCircuit: (circuitKey: number) =>
        setCollapsedCircuitKeys((keys) => toggleElement(keys, circuitKey)),
    }),
    [],
  );

  /** Expands whatever hides the field of `issue`. */
  function expandToIssue(draft: Draft, issue: ValidationIssue) {
    const { circuit, circuitField, item } = locateIssue(draft, issue);
    if (!circuit) return;
    setCollapsedCircuitKeys((keys) => keys.filter((key) => key !== circuit.key));
    if (item) setOpenPanel({ type: 'item', key: item.key });
    if (circuitField === 'name') setOpenPanel({ type: 'name', key: circuit.key });
  }

  return { overlay, openPanel, collapsedCircuitKeys, viewActions, expandToIssue };
}
