import { z } from 'zod';

export interface DocumentType<Value> {
  schema: z.ZodType<Value>;
  initialValue: Value;
  /** Returns what is still usable in `data`, which failed `schema`. */
  recoverValue(data: unknown): Value;
}

export function defineValue<Value>(
  schema: z.ZodType<Value>,
  initialValue: NoInfer<Value>,
): DocumentType<Value> {
  return { schema, initialValue, recoverValue: () => initialValue };
}

/** One invalid item costs no other item. */
export function defineList<Item>(itemSchema: z.ZodType<Item>): DocumentType<Item[]> {
  return {
    schema: z.array(itemSchema),
    initialValue: [],
    recoverValue: (data) =>
      Array.isArray(data) ? data.flatMap((item) => itemSchema.safeParse(item).data ?? []) : [],
  };
}
