import { minutesInHour } from 'date-fns/constants';

/** One digit of a time in a mixed radix: each option adds `stepMinutes` to the previous one. */
export interface TimeColumn {
  readonly name: string;
  readonly stepMinutes: number;
  readonly options: readonly string[];
}

function listTwoDigitNumbers(count: number, step: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0'));
}

const MINUTE_COLUMN = { name: 'minute', stepMinutes: 5, options: listTwoDigitNumbers(12, 5) };

export const COLUMNS_24_HOUR: readonly TimeColumn[] = [
  { name: 'hour', stepMinutes: minutesInHour, options: listTwoDigitNumbers(24, 1) },
  MINUTE_COLUMN,
];

export const COLUMNS_12_HOUR: readonly TimeColumn[] = [
  {
    name: 'hour',
    stepMinutes: minutesInHour,
    options: Array.from({ length: 12 }, (_, index) => String(index === 0 ? 12 : index)),
  },
  MINUTE_COLUMN,
  { name: 'AM or PM', stepMinutes: 12 * minutesInHour, options: ['AM', 'PM'] },
];

export function getOptionIndex(minute: number, { stepMinutes, options }: TimeColumn): number {
  return Math.floor(minute / stepMinutes) % options.length;
}

/** Returns `minute` with `column` set to `index` and the other columns unchanged. */
export function replaceOptionIndex(minute: number, column: TimeColumn, index: number): number {
  return minute + (index - getOptionIndex(minute, column)) * column.stepMinutes;
}
