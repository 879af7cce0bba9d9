const padToTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Formats `durationSec` as m:ss, or as h:mm:ss from one hour. */
export function formatClock(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padToTwoDigits(totalSec % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
