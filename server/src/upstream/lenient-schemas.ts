import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();

/** Bounded so that every amount fits a PostgreSQL integer. */
export const countSchema = z.int32().nonnegative();

/** One trimmed line. Control characters and lone surrogates go too, since jsonb rejects them. */
export const textSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim())
  .min(1);

/** Parses a missing or malformed value as null. */
export function fallBackToNull<Output>(schema: z.ZodType<Output>) {
  return schema.nullable().default(null).catch(null);
}

/** Parses a list without its malformed rows, and a missing or malformed list as empty. */
export function keepValidRows<Row>(rowSchema: z.ZodType<Row>) {
  return fallBackToNull(z.array(fallBackToNull(rowSchema))).transform(
    (rows) => rows?.filter((row) => row !== null) ?? [],
  );
}

export const mediaUrlSchema = fallBackToNull(
  z
    .string()
    .trim()
    .regex(/^https?:\/\/[!-~]+$/),
);

/** An ISO 8601 time, as milliseconds since the Unix epoch. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((time) => Date.parse(time));
