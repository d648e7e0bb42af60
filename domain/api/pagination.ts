import { z } from 'zod';
import { createIntegerField, createQueryNumberField } from './fields';

export const MAX_PAGE_SIZE = 200;
const DEFAULT_PAGE_SIZE = 50;

export const pageSizeField = createQueryNumberField(createIntegerField(1, MAX_PAGE_SIZE));

export const pageQuery = z.object({
  limit: pageSizeField.default(DEFAULT_PAGE_SIZE),
  cursor: z.string().optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
