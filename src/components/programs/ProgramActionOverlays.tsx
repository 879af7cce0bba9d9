import { useTranslation } from 'react-i18next';
import type { NamedProgram, ProgramActions } from '@/hooks/programs/useProgramActions';
import { formatInputError } from '@/i18n/formatError';
import { ActionMenu, type MenuAction } from '../ui/ActionMenu';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { MessageDialog } from '../ui/MessageDialog';
import { DeleteProgramDialog } from './DeleteProgramDialog';
import { RenameProgramDialog } from './RenameProgramDialog';

interface ProgramActionOverlaysProps {
  actions: ProgramActions;
  onDeleted?: () => void;
}

export function ProgramActionOverlays({ actions, onDeleted }: ProgramActionOverlaysProps) {
  const { t } = useTranslation();
  const { overlay, setOverlay, shareProgram, duplicateProgram } = actions;
  const closeOverlay = () => setOverlay(null);

  function listMenuActions(program: NamedProgram): MenuAction[] {
    const { id } = program;
    return [
      {
        label: t('programs.rename'),
        icon: 'text-outline',
        onSelect: () => setOverlay({ type: 'rename', program }),
      },
      { label: t('common.duplicate'), icon: 'copy-outline', onSelect: () => duplicateProgram.mutate(id) },
      {
        label: t('transfer.share'),
        icon: 'share-outline',
        onSelect: () => shareProgram.mutate({ id, medium: 'file' }),
      },
      {
        label: t('transfer.copyText'),
        icon: 'clipboard-outline',
        onSelect: () => shareProgram.mutate({ id, medium: 'clipboard' }),
      },
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onSelect: () => setOverlay({ type: 'delete', program }),
      },
    ];
  }

  switch (overlay?.type) {
    case 'menu':
      return (
        <ActionMenu
          title={overlay.program.name}
          actions={listMenuActions(overlay.program)}
          onClose={closeOverlay}
        />
      );
    case 'rename':
      return <RenameProgramDialog program={overlay.program} onClose={closeOverlay} />;
    case 'delete':
      return <DeleteProgramDialog program={overlay.program} onClose={closeOverlay} onDeleted={onDeleted} />;
  }

  if (duplicateProgram.isError) {
    return (
      <ConfirmDialog
        title={t('common.duplicate')}
        message={t('common.saveFailed')}
        confirmLabel={t('common.retry')}
        confirmVariant="primary"
        onConfirm={() => duplicateProgram.mutate(duplicateProgram.variables)}
        onCancel={duplicateProgram.reset}
      />
    );
  }
  const shareResult = shareProgram.data;
  if (shareProgram.isError || shareResult?.ok === false) {
    const message =
      shareResult?.ok === false ? formatInputError(t, shareResult.error) : t('transfer.shareFailedMessage');
    return (
      <MessageDialog title={t('transfer.shareFailedTitle')} message={message} onClose={shareProgram.reset} />
    );
  }
  if (shareResult?.value === 'clipboard') {
    return (
      <MessageDialog
        title={t('transfer.copiedTitle')}
        message={t('transfer.copiedMessage')}
        onClose={shareProgram.reset}
      />
    );
  }
  return null;
}
