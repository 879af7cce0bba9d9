import { z } from 'zod';
import { LEVELS, MODES, type Exercise, type Level } from '@/core/exercise/exercise';
import type { Circuit, ProgramContent } from '@/core/program/program';
import type { Language } from '@/core/text/language';
import templates from './templates.json';

interface ProgramTemplate {
  id: string;
  level: Level;
  content: ProgramContent;
}

const localizedTextSchema = z.strictObject({ en: z.string().min(1), es: z.string().min(1) });

const itemSchema = z.strictObject({
  /** The English name of a built-in exercise. */
  exercise: z.string(),
  mode: z.enum(MODES),
  value: z.number(),
  restAfterSec: z.number(),
  eachSide: z.boolean().default(false),
  stepPerRound: z.number().default(0),
  note: localizedTextSchema.optional(),
});

const circuitSchema = z.strictObject({
  name: localizedTextSchema,
  rounds: z.number(),
  restBetweenRoundsSec: z.number(),
  restAfterCircuitSec: z.number().nullable().default(null),
  items: z.array(itemSchema),
});

const templatesSchema = z.array(
  z.strictObject({
    id: z.string(),
    level: z.enum(LEVELS),
    name: localizedTextSchema,
    notes: localizedTextSchema,
    circuits: z.array(circuitSchema),
  }),
);

function getBuiltinId(englishName: string, exercises: readonly Exercise[]): string {
  const exercise = exercises.find(({ source, name }) => source === 'builtin' && name.en === englishName);
  if (!exercise) throw new Error(`exercises has no built-in with name.en "${englishName}"`);
  return exercise.id;
}

function resolveCircuit(
  circuit: z.infer<typeof circuitSchema>,
  language: Language,
  exercises: readonly Exercise[],
): Circuit {
  return {
    ...circuit,
    name: circuit.name[language],
    items: circuit.items.map(({ exercise, note, ...timing }) => ({
      ...timing,
      exerciseId: getBuiltinId(exercise, exercises),
      note: note?.[language] ?? '',
    })),
  };
}

/** Returns the templates in `language`, easiest first. Throws if `exercises` lacks a built-in that they use. */
export function listTemplates(language: Language, exercises: readonly Exercise[]): ProgramTemplate[] {
  return templatesSchema.parse(templates).map(({ id, level, name, notes, circuits }) => ({
    id,
    level,
    content: {
      name: name[language],
      notes: notes[language],
      circuits: circuits.map((circuit) => resolveCircuit(circuit, language, exercises)),
    },
  }));
}
