import type { Schema } from 'yup';
import { array, object } from 'yup';

import type { CloudSession } from '@/types/account';

import { classifyReadRefusal, classifyWriteRefusal } from './classifyRefusal';
import type { Query, Transport } from './createTransport';
import { optionalNumber, parseData } from './schemas';

const API_PREFIX = '/api/v1';
const PAGE_SIZE = 100;

/** The data API, as one session sees it. */
export interface Api {
  get<Data>(path: string, query: Query, schema: Schema<Data>): Promise<Data>;
  post(path: string, body: object): Promise<void>;
}

export function createApi(transport: Transport, session: CloudSession): Api {
  const { region, accessToken, signal } = session;
  const common = { region, accessToken, signal };
  return {
    get: async (path, query, schema) => {
      const data = await transport({
        ...common,
        path: API_PREFIX + path,
        query,
        classifyRefusal: classifyReadRefusal,
      });
      return parseData(schema, data ?? null, path);
    },
    post: async (path, body) => {
      await transport({
        ...common,
        path: API_PREFIX + path,
        body,
        classifyRefusal: classifyWriteRefusal,
      });
    },
  };
}

/** Stops at `total`, or at a page that has no new item. */
export async function readAllPages<Item>(
  api: Api,
  path: string,
  query: Query,
  itemSchema: Schema<Item>,
  getId: (item: Item) => string,
): Promise<Item[]> {
  const pageSchema = object({
    total: optionalNumber(),
    infos: array(itemSchema).nullable(),
  }).required();
  const items = new Map<string, Item>();

  for (let page = 1; ; page += 1) {
    const pageQuery = { page, limit: PAGE_SIZE, ...query };
    const { total, infos } = await api.get(path, pageQuery, pageSchema);
    const previousCount = items.size;
    for (const item of infos ?? []) {
      items.set(getId(item), item);
    }
    if (items.size === previousCount || items.size >= (total ?? Infinity)) {
      return [...items.values()];
    }
  }
}
