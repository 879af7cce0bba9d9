import { ai, generator } from './ai';
import { common, dates, faults, units } from './common';
import { editor, picker, timing } from './editor';
import { input } from './input';
import { exercise, figure, levels, library, muscleGroups, studio } from './library';
import { circuit, programs, timeline, transfer } from './programs';
import { settings } from './settings';
import { location, validation } from './validation';
import { history, player, summary } from './workout';

export const es = {
  ai,
  circuit,
  common,
  dates,
  editor,
  exercise,
  faults,
  figure,
  generator,
  history,
  input,
  levels,
  library,
  location,
  muscleGroups,
  picker,
  player,
  programs,
  settings,
  studio,
  summary,
  timeline,
  timing,
  transfer,
  units,
  validation,
};
