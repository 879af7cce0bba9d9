import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { validateProgramName } from '@/core/program/validateProgram';
import { useRenameProgram } from '@/hooks/data/programQueries';
import type { NamedProgram } from '@/hooks/programs/useProgramActions';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FieldError } from '../ui/FieldError';
import { TextField } from '../ui/TextField';

export function RenameProgramDialog({ program, onClose }: { program: NamedProgram; onClose: () => void }) {
  const { t } = useTranslation();
  const [name, setName] = useState(program.name);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const renameProgram = useRenameProgram(program.id, onClose);
  const [issue] = validateProgramName(name.trim());

  function handleSubmit() {
    setWasSubmitted(true);
    if (!issue) renameProgram.mutate(name.trim());
  }

  return (
    <ConfirmDialog
      title={t('programs.rename')}
      confirmLabel={t('common.save')}
      confirmVariant="primary"
      hasFailed={renameProgram.isError}
      onConfirm={handleSubmit}
      onCancel={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('common.name')}
        returnKeyType="done"
        value={name}
        error={wasSubmitted && issue ? <FieldError issue={issue} /> : undefined}
        onChangeText={setName}
        onSubmitEditing={handleSubmit}
      />
    </ConfirmDialog>
  );
}
