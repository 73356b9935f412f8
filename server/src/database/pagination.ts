import {
  createFieldError,
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
} from '@dueleaf/domain';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { z } from 'zod';

/** A unique sort order. A cursor holds the values of `columns` for the last item of a page. */
export interface SortOrder<Item> {
  columns: string[];
  direction: 'asc' | 'desc';
  keySchema: z.ZodType<unknown[]>;
  getKey: (item: Item) => unknown[];
}

export function createNewestFirstOrder(
  tableName: string,
): SortOrder<{ createdAt: string; id: string }> {
  return {
    columns: [`${tableName}.createdAt`, `${tableName}.id`],
    direction: 'desc',
    keySchema: z.tuple([instantSchema, idSchema]),
    getKey: (item) => [item.createdAt, item.id],
  };
}

export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Returns null when `cursor` does not encode a value of `schema`. */
export function decodeCursor<Value>(cursor: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return null;
  }
}

/** Reads one page by keyset, so that the last page costs as much as the first. */
export async function fetchPage<Schema, TableName extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, TableName, Item>,
  { columns, direction, keySchema, getKey }: SortOrder<NoInfer<Item>>,
  { cursor, limit }: PageQuery,
): Promise<Page<Item>> {
  const references = columns.map((column) => sql.ref(column));

  // The additional row shows whether another page follows.
  let pageQuery = query.limit(limit + 1);
  for (const reference of references) {
    pageQuery = pageQuery.orderBy(reference, direction);
  }

  if (cursor) {
    const key = decodeCursor(cursor, keySchema);
    if (!key) {
      throw createFieldError(
        'invalid_input',
        'cursor',
        `cursor ${cursor} is not a nextCursor of this list`,
      );
    }
    const operator = direction === 'asc' ? sql`>` : sql`<`;
    pageQuery = pageQuery.where(
      sql<SqlBool>`(${sql.join(references)}) ${operator} (${sql.join(key)})`,
    );
  }

  const rows = (await pageQuery.execute()) as Item[];
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && rows.length > limit ? encodeCursor(getKey(lastItem)) : null,
  };
}
