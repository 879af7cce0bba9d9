import { useExercisesById } from '@/context/ExercisesContext';
import { useImportReport, type ImportReport } from '@/context/ImportReportContext';
import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import type { InputError } from '@/core/input/inputError';
import { MAX_IMPORT_BYTES } from '@/core/input/inputLimits';
import { readFileText } from '@/core/input/readFileText';
import type { Result } from '@/core/result';
import { readProgram } from '@/core/transfer/readProgram';
import { readClipboard } from '@/lib/readClipboard';
import { useGuardedMutation } from '../data/useGuardedMutation';
import { useLanguage } from '../ui/useLanguage';

type ImportSource = { type: 'file' } | { type: 'clipboard' } | { type: 'text'; text: string };

/** The mutation's data is null if the file picker was cancelled. It fails only if the write fails. */
export function useImportProgram(onImported: (programId: string) => void) {
  const { files, clipboard, createId, triggerHaptic } = useServices();
  const { programs } = useStores();
  const exercisesById = useExercisesById();
  const language = useLanguage();
  const [, setReport] = useImportReport();

  async function readSource(source: ImportSource): Promise<Result<string, InputError> | null> {
    if (source.type === 'text') return { ok: true, value: source.text };
    if (source.type === 'clipboard') return readClipboard(clipboard);
    try {
      const file = await files.pickFile();
      return file && readFileText(file);
    } catch {
      return { ok: false, error: { code: 'unreadableFile' } };
    }
  }

  async function importProgram(source: ImportSource): Promise<Result<ImportReport, InputError> | null> {
    const text = await readSource(source);
    if (!text?.ok) return text;
    const exercises = [...exercisesById.values()];
    const program = readProgram(text.value, { exercises, language, createId, maxBytes: MAX_IMPORT_BYTES });
    if (!program.ok) return program;

    const { content, newExercises, renamedExercises } = program.value;
    const programId = await programs.createProgram({ origin: 'imported', content, newExercises });
    return { ok: true, value: { programId, newExercises, renamedExercises } };
  }

  return useGuardedMutation({
    mutationFn: importProgram,
    invalidates: ['exercises', 'programs'],
    onSuccess(result) {
      if (!result?.ok) return;
      triggerHaptic('success');
      setReport(result.value);
      onImported(result.value.programId);
    },
  });
}
