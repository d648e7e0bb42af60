import { z } from 'zod';
import { idField, storableString } from '@/domain/api/fields';
import type { Page } from '@/domain/api/pagination';
import { RuleError } from './errors';

type SortKey = readonly (string | number)[];

export const cursorTimestampSchema = z.iso.datetime({ precision: 3 }).regex(/^[12]/);

/** The sort key of a list in order of creation. PostgreSQL has no year 0, which ISO 8601 allows. */
export const createdAtCursorSchema = z.tuple([cursorTimestampSchema, idField]);

export const nameCursorSchema = z.tuple([storableString, idField]);

/** Returns the sort key of the previous page's last row. `keySchema` must reject what SQL cannot cast. */
export function decodeCursor<Key extends SortKey>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new RuleError('invalid_cursor', 'This page of the list is not valid. Reload the list.', 'cursor');
  }
}

/** Builds a page from a query that selected `limit + 1` rows. The extra row only shows that more follow. */
export function buildPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => SortKey): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return {
    items,
    nextCursor: hasNextPage ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') : null,
  };
}
