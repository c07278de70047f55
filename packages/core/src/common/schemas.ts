import { z } from 'zod';
import { MAX_AMOUNT_COP } from './money';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from './pagination';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** An ISO 8601 instant in a response. */
export const timestampSchema = z.iso.datetime({ offset: true });

const YEAR_PATTERN = /^20\d\d-/;
const YEAR_MESSAGE = 'year must be between 2000 and 2099';
const MAX_TIMESTAMP_LENGTH = '2000-01-01T00:00:00.000000000-05:00'.length;

/** An ISO 8601 instant in a request, bounded so that PostgreSQL and `Date` both accept it. */
export const timestampInputSchema = timestampSchema
  .max(MAX_TIMESTAMP_LENGTH)
  .regex(YEAR_PATTERN, YEAR_MESSAGE)
  .regex(/(Z|[+-](0\d|1[0-4]):\d\d)$/, 'UTC offset must be less than 15 hours');

/** A `yyyy-MM-dd` date in a request. */
export const dateInputSchema = z.iso.date().regex(YEAR_PATTERN, YEAR_MESSAGE);

export const listPeriodSchema = z.enum(['upcoming', 'past']);

export function createIntegerSchema(min: number, max: number): z.ZodInt {
  const rangeOptions = {
    error: ({ input }: { input: unknown }) =>
      `must be between ${min} and ${max}, received ${input}`,
  };
  return z.int().min(min, rangeOptions).max(max, rangeOptions);
}

export const amountCopSchema = createIntegerSchema(0, MAX_AMOUNT_COP);

// PostgreSQL rejects NUL in text and jsonb, and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

/** Trimmed free text that PostgreSQL can store. Every text input starts from this schema. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { abort: true })
    .normalize('NFC')
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'must not contain NUL or unpaired surrogate characters',
    );
}

/** Text that `parseText` converts to its canonical form; a `null` result fails with `message`. */
export function createParsedTextSchema(
  parseText: (text: string) => string | null,
  message: string,
): z.ZodType<string, string> {
  return createTextSchema(320).transform((text, context) => {
    const parsedText = parseText(text);
    if (parsedText === null) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return parsedText;
  });
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorResponseSchema = z.object({
  error: z.string().describe('English text'),
  code: z.string().describe('Stable identifier that clients translate'),
  details: z
    .record(z.string(), z.union([z.string(), z.number(), z.array(z.string())]))
    .optional()
    .describe('Values for the translated message, such as `field` or `totalCop`'),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
