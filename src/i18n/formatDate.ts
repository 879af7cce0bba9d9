import type { TFunction } from 'i18next';
import { capitalizeText } from '@/core/text/capitalizeText';

/** Formats the local day of `timestamp` as "today", "yesterday" or a date, with the year if it is not this one. */
export function formatDay(t: TFunction, timestamp: string): string {
  const date = new Date(timestamp);
  const today = new Date();
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) return t('dates.today');
  if (date.toDateString() === yesterday.toDateString()) return t('dates.yesterday');
  return t(date.getFullYear() === today.getFullYear() ? 'dates.day' : 'dates.dayWithYear', { date });
}

export function formatDayAndTime(t: TFunction, timestamp: string): string {
  // i18next also passes these values to Intl as options, so none may be named like one, as `day` is.
  const text = t('dates.dayAndTime', { dayName: formatDay(t, timestamp), date: new Date(timestamp) });
  return capitalizeText(text);
}
