import { useState } from 'react';
import { useExercisesById } from '@/context/ExercisesContext';
import { useServices } from '@/context/ServicesContext';
import { readGeneratedProgram, type GeneratedProgram } from '@/core/ai/generatedProgram';
import type { GeneratorRequest, ProgramPreview } from '@/core/ai/programPreview';
import { buildProgramPrompt } from '@/core/ai/programPrompt';
import { useLanguage } from '../ui/useLanguage';
import { useAiExchange, type AiTask } from './useAiExchange';

type GeneratorView = 'request' | 'preview' | 'refine';

export type ProgramGenerator = ReturnType<typeof useProgramGenerator>;

/** The generator's results and current view. Nothing here is written to the database. */
export function useProgramGenerator(startsWithOutsideChat: boolean) {
  const { createId } = useServices();
  const exercisesById = useExercisesById();
  const language = useLanguage();
  const exchange = useAiExchange<GeneratedProgram>();
  const [view, setView] = useState<GeneratorView>('request');
  const [usesOutsideChat, setUsesOutsideChat] = useState(startsWithOutsideChat);
  // Held here so that a look at the preview, which unmounts the forms, keeps what was typed.
  const [adjustInstruction, setAdjustInstruction] = useState('');
  const [refineInstruction, setRefineInstruction] = useState('');
  const [{ previews, previewIndex }, setResults] = useState({
    previews: [] as ProgramPreview[],
    previewIndex: 0,
  });

  function createTask(request: GeneratorRequest): AiTask<GeneratedProgram> {
    const exercises = [...exercisesById.values()];
    return {
      prompt: buildProgramPrompt({ ...request, exercises, language }),
      readReply: (text) =>
        readGeneratedProgram(text, { choices: request.choices, exercises, language, createId }),
      onResult(generated) {
        const preview: ProgramPreview = { ...generated, request, shownVersion: 'checked' };
        setResults((results) => ({
          previews: [...results.previews, preview],
          previewIndex: results.previews.length,
        }));
        if (view === 'refine') setRefineInstruction('');
        setView('preview');
      },
    };
  }

  function showView(nextView: GeneratorView) {
    exchange.cancelRequest();
    exchange.clearNotice();
    setView(nextView);
  }

  return {
    exchange,
    createTask,
    view,
    showView,
    usesOutsideChat,
    setUsesOutsideChat,
    adjustInstruction,
    setAdjustInstruction,
    refineInstruction,
    setRefineInstruction,
    preview: previews[previewIndex],
    previewIndex,
    previewCount: previews.length,
    selectPreview: (index: number) => setResults({ previews, previewIndex: index }),
    replacePreview: (updated: ProgramPreview) =>
      setResults({
        previewIndex,
        previews: previews.map((preview, index) => (index === previewIndex ? updated : preview)),
      }),
  };
}
