import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { AI_PROVIDERS } from '@/core/ai/aiClient';
import type { GeneratorChoices } from '@/core/ai/generatorChoices';
import { MODES, MUSCLE_GROUPS, type ExerciseTraits } from '@/core/exercise/exercise';
import { ANIMATION_ORIGINS, type AnimationClip, type Pose } from '@/core/pose/clip';
import { PROGRAM_ORIGINS, type ProgramContent } from '@/core/program/program';
import type { Settings } from '@/core/settings';
import { LANGUAGES, type Localized } from '@/core/text/language';
import { SESSION_STATUSES } from '@/core/workout/sessionLog';

const json = <T>() => text({ mode: 'json' }).$type<T>();

/** The primary key of the tables that hold exactly one row. */
export const SINGLETON_ID = 1;

export const exercises = sqliteTable('exercises', {
  id: text().primaryKey(),
  source: text({ enum: ['builtin', 'user'] }).notNull(),
  name: json<Localized<string>>().notNull(),
  aliases: json<Localized<string[]>>().notNull(),
  muscleGroup: text({ enum: MUSCLE_GROUPS }).notNull(),
  defaultMode: text({ enum: MODES }).notNull(),
  defaultValue: integer().notNull(),
  description: json<Localized<string>>().notNull(),
  cues: json<Localized<string[]>>().notNull(),
  traits: json<ExerciseTraits>(),
  animationId: text(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const animations = sqliteTable(
  'animations',
  {
    id: text().primaryKey(),
    exerciseId: text()
      .notNull()
      .references(() => exercises.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    origin: text({ enum: ANIMATION_ORIGINS }).notNull(),
    feedback: text(),
    createdAt: text().notNull(),
    stillPose: json<Pose>().notNull(),
    // Last, so that reading the other columns does not traverse its overflow pages.
    data: json<AnimationClip>().notNull(),
  },
  (table) => [uniqueIndex('animations_exercise_version').on(table.exerciseId, table.version)],
);

export const programs = sqliteTable(
  'programs',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    // Derived on each save, so that the list can search, sort and paginate in SQL.
    foldedName: text().notNull(),
    estimatedSec: integer().notNull(),
    origin: text({ enum: PROGRAM_ORIGINS }).notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [index('programs_updated_at').on(table.updatedAt)],
);

export const circuits = sqliteTable(
  'circuits',
  {
    id: text().primaryKey(),
    programId: text()
      .notNull()
      .references(() => programs.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    name: text().notNull(),
    rounds: integer().notNull(),
    restBetweenRoundsSec: integer().notNull(),
    restAfterCircuitSec: integer(),
  },
  (table) => [uniqueIndex('circuits_program_position').on(table.programId, table.position)],
);

export const circuitItems = sqliteTable(
  'circuit_items',
  {
    id: text().primaryKey(),
    circuitId: text()
      .notNull()
      .references(() => circuits.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    exerciseId: text()
      .notNull()
      .references(() => exercises.id, { onDelete: 'restrict' }),
    mode: text({ enum: MODES }).notNull(),
    value: integer().notNull(),
    restAfterSec: integer().notNull(),
    eachSide: integer({ mode: 'boolean' }).notNull(),
    stepPerRound: integer().notNull(),
    note: text().notNull(),
  },
  (table) => [
    uniqueIndex('circuit_items_circuit_position').on(table.circuitId, table.position),
    index('circuit_items_exercise').on(table.exerciseId),
  ],
);

export const sessionLogs = sqliteTable(
  'session_logs',
  {
    id: text().primaryKey(),
    // No foreign key: logs outlive their program.
    programId: text().notNull(),
    startedAt: text().notNull(),
    endedAt: text().notNull(),
    completedCount: integer().notNull(),
    skippedCount: integer().notNull(),
    status: text({ enum: SESSION_STATUSES }).notNull(),
  },
  (table) => [
    index('session_logs_started_at').on(table.startedAt),
    index('session_logs_program').on(table.programId, table.startedAt, table.status),
  ],
);

export const drafts = sqliteTable('drafts', {
  // No foreign key: the draft of a new program holds the id that the program will have.
  programId: text().primaryKey(),
  updatedAt: text().notNull(),
  content: json<ProgramContent>().notNull(),
});

export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  language: text({ enum: LANGUAGES }).notNull(),
  soundOn: integer({ mode: 'boolean' }).notNull(),
  defaultRestSec: integer().notNull(),
  disclaimerSeen: integer({ mode: 'boolean' }).notNull(),
  aiProvider: text({ enum: AI_PROVIDERS }),
  aiModels: json<Settings['aiModels']>().notNull(),
  generatorChoices: json<GeneratorChoices>(),
});

export const catalogState = sqliteTable('catalog_state', {
  id: integer().primaryKey(),
  version: text().notNull(),
});
