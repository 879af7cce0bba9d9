import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEditorActions } from '@/context/EditorContext';
import type { ValidationIssue } from '@/core/validation/issue';
import { SPACE } from '@/theme/metrics';
import { ActionButton } from '../ui/ActionButton';
import { FieldError } from '../ui/FieldError';
import { TextField } from '../ui/TextField';

interface ProgramFieldsProps {
  name: string;
  notes: string;
  nameIssue: ValidationIssue | undefined;
  notesIssue: ValidationIssue | undefined;
  offersTemplates: boolean;
}

export const ProgramFields = memo(function ProgramFields({
  name,
  notes,
  nameIssue,
  notesIssue,
  offersTemplates,
}: ProgramFieldsProps) {
  const { t } = useTranslation();
  const { dispatchEdit, showOverlay } = useEditorActions();
  const [isEditingNotes, setIsEditingNotes] = useState(false);
  const showsNotes = isEditingNotes || notes !== '';

  function handleNotesChange(text: string) {
    setIsEditingNotes(true);
    dispatchEdit({ type: 'updateProgram', changes: { notes: text } }, true);
  }

  return (
    <View style={styles.fields}>
      <TextField
        autoFocus={name === ''}
        label={t('common.name')}
        placeholder={t('editor.namePlaceholder')}
        returnKeyType="done"
        value={name}
        error={nameIssue && <FieldError issue={nameIssue} />}
        onChangeText={(text) => dispatchEdit({ type: 'updateProgram', changes: { name: text } }, true)}
      />
      {showsNotes && (
        <TextField
          multiline
          autoFocus={isEditingNotes}
          label={t('programs.notes')}
          value={notes}
          error={notesIssue && <FieldError issue={notesIssue} />}
          onChangeText={handleNotesChange}
        />
      )}
      <View style={styles.links}>
        {!showsNotes && (
          <ActionButton
            variant="text"
            icon="add"
            label={t('editor.addNotes')}
            onPress={() => setIsEditingNotes(true)}
          />
        )}
        {offersTemplates && (
          <ActionButton
            variant="text"
            icon="albums-outline"
            label={t('editor.startFromTemplate')}
            onPress={() => showOverlay({ type: 'templates' })}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fields: { gap: SPACE.sm, paddingVertical: SPACE.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
