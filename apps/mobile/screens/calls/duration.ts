import { differenceInSeconds } from 'date-fns/differenceInSeconds';

const twoDigits = (number: number) => String(number).padStart(2, '0');

/** "4:07", or "1:04:07". */
export function formatDuration(from: string | number, to: string | number) {
  const seconds = Math.max(0, differenceInSeconds(to, from));
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}
