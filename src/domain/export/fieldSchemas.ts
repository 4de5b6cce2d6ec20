import { minutesInDay } from 'date-fns/constants';
import * as v from 'valibot';

// Users read each message after a field's name: "localDate" must be a real date.

/** Day numbers start here, and a phone's clock cannot be set earlier. */
const FIRST_DATE = '1970-01-01';

const DATE_MESSAGE = 'must be a real date from 1970 on, written like 2027-03-01';
const INSTANT_MESSAGE = 'must be a real time, written like 2027-03-01T09:50:00Z';
const ID_MESSAGE = 'must be 1 to 64 letters, digits, dashes or underscores';

/** `Date` turns 30 February into 2 March, so a real date is one that survives the round trip. */
function isRealDate(date: string): boolean {
  return date >= FIRST_DATE && new Date(date).getUTCDate() === Number(date.slice(8));
}

export function createNumberSchema(min: number, max: number): v.GenericSchema<number> {
  const message = `must be a number from ${min} to ${max}`;
  return v.pipe(v.number(message), v.minValue(min, message), v.maxValue(max, message));
}

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  const message = `must be a whole number from ${min} to ${max}`;
  return v.config(v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max)), { message });
}

/** valibot reports both a missing key and a value that is no object with the object's message. */
export function getObjectMessage({ received }: v.ObjectIssue): string {
  return received === 'undefined' ? 'is missing' : 'must be a group of fields';
}

/** Rejects the first record whose `key` repeats an earlier one, because the merge would drop it. */
export function requireUnique<Item extends Record<string, unknown>>(
  key: keyof Item & string,
): v.RawCheckAction<Item[]> {
  return v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    const input = dataset.value;
    const values = new Set<unknown>();
    // The set grows with each item until one repeats.
    const index = input.findIndex((item, count) => values.add(item[key]).size === count);
    if (index === -1) return;
    addIssue({
      message: `has the same "${key}" as an earlier one`,
      path: [{ type: 'array', origin: 'value', input, key: index, value: input[index] }],
    });
  });
}

export const ID_SCHEMA = v.pipe(v.string(ID_MESSAGE), v.regex(/^[\w-]{1,64}$/, ID_MESSAGE));

export const MINUTE_SCHEMA = createIntegerSchema(0, minutesInDay - 1);

export const DATE_SCHEMA = v.pipe(
  v.string(DATE_MESSAGE),
  v.isoDate(DATE_MESSAGE),
  v.check(isRealDate, DATE_MESSAGE),
);

/** Normalizes to UTC with milliseconds, because SQL orders instants as text. */
export const INSTANT_SCHEMA = v.pipe(
  v.string(INSTANT_MESSAGE),
  v.isoTimestamp(INSTANT_MESSAGE),
  v.check((instant) => isRealDate(instant.slice(0, 10)), INSTANT_MESSAGE),
  v.toDate(INSTANT_MESSAGE),
  v.transform((instant) => instant.toISOString()),
);
