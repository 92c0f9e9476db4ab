import type { ServerInverter, ServerPlant } from './plantFixtures';
import type { Reply, ServerRequest } from './replies';
import { createHttpError, createRefusal, createSuccess } from './replies';

/** Below the size that the client asks for, so that it must page. */
const MAX_PAGE_SIZE = 10;

function createPage(items: unknown[], { query }: ServerRequest): Reply {
  const pageSize = Math.min(Number(query.limit), MAX_PAGE_SIZE);
  const pageNumber = Number(query.page);
  const infos = items.slice((pageNumber - 1) * pageSize, pageNumber * pageSize);
  return createSuccess({ pageSize, pageNumber, total: items.length, infos });
}

function listInverterItems(plant: ServerPlant, now: number) {
  return plant.inverters.map(({ sn, listItem }) => ({
    sn,
    alias: sn,
    status: 1,
    type: 2,
    equipMode: null,
    updateAt: new Date(now).toISOString(),
    plant: { id: plant.id, name: plant.name },
    ...listItem,
  }));
}

function servePlant(
  route: string,
  plant: ServerPlant,
  request: ServerRequest,
  now: number,
): Reply | undefined {
  const { lan, date = '' } = request.query;
  switch (route) {
    case '/plant/:id':
      return lan
        ? createSuccess({ id: plant.id, ...plant.detail })
        : createRefusal(1, 'Parameter error');
    case '/plant/:id/inverters':
      return createPage(listInverterItems(plant, now), request);
    case '/plant/energy/:id/flow':
      return createSuccess(plant.inverters[0]?.flow);
    case '/plant/energy/:id/day':
    case '/plant/energy/:id/month':
      return createSuccess({ infos: plant.charts[date] ?? [] });
  }
}

function serveInverter(
  route: string,
  inverter: ServerInverter,
): Reply | undefined {
  switch (route) {
    case '/inverter/:id':
      return createSuccess({ sn: inverter.sn, ratePower: inverter.ratePower });
    case '/inverter/:id/flow':
      return createSuccess(inverter.flow);
    case '/inverter/battery/:id/realtime':
      return createSuccess(inverter.battery);
    case '/inverter/grid/:id/realtime':
      return createSuccess(inverter.grid);
    case '/common/setting/:id/read':
      return createSuccess({ sn: inverter.sn, ...inverter.settings });
  }
}

/** Answers an authorised request under `/api/v1`. */
export function serveData(
  plants: ServerPlant[],
  request: ServerRequest,
  now: number,
  serveWrite: (inverter: ServerInverter, body: ServerRequest['body']) => Reply,
): Reply {
  const path = request.path.replace('/api/v1', '');
  const id = /\d+/.exec(path)?.[0];
  const route = path.replace(/\d+/, ':id');
  const plant = plants.find(plant => `${plant.id}` === id);
  const inverter = plants
    .flatMap(plant => plant.inverters)
    .find(({ sn }) => sn === id);

  if (request.method === 'POST') {
    return inverter && route === '/common/setting/:id/set'
      ? serveWrite(inverter, request.body)
      : createHttpError(404);
  }
  if (route === '/plants') {
    const items = plants.map(({ id, name, status }) => ({ id, name, status }));
    return createPage(items, request);
  }
  if (route === '/inverters') {
    const items = plants.flatMap(plant => listInverterItems(plant, now));
    return createPage(items, request);
  }
  return (
    (plant && servePlant(route, plant, request, now)) ??
    (inverter && serveInverter(route, inverter)) ??
    createHttpError(404)
  );
}
