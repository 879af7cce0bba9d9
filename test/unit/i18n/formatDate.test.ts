import { formatDay, formatDayAndTime } from '@/i18n/formatDate';
import { TRANSLATORS } from './support';

jest.useFakeTimers({ now: new Date('2027-03-01T00:10') });

const toTimestamp = (localTime) => new Date(localTime).toISOString();

test.each([
  ['2027-03-01T00:01', 'en', 'today'],
  ['2027-02-28T23:59', 'en', 'yesterday'],
  ['2027-02-28T00:01', 'es', 'ayer'],
  ['2027-02-27T23:59', 'en', 'Feb 27'],
  ['2027-02-27T23:59', 'es', '27 feb'],
  ['2026-03-01T00:01', 'en', 'Mar 1, 2026'],
])('the local day of %s reads in %s as "%s"', (localTime, language, expected) => {
  expect(formatDay(TRANSLATORS[language], toTimestamp(localTime))).toBe(expected);
});

test.each([
  ['2027-02-28T18:05', 'en', /^Yesterday, 6:05\sPM$/],
  ['2027-02-28T18:05', 'es', /^Ayer, 18:05$/],
  ['2026-12-31T07:30', 'en', /^Dec 31, 2026, 7:30\sAM$/],
])('the day and time of %s read in %s as %s', (localTime, language, expected) => {
  expect(formatDayAndTime(TRANSLATORS[language], toTimestamp(localTime))).toMatch(expected);
});
