import {
  addAlertEvents,
  listAlertEvents,
} from '@/database/alertEventRepository';

import { createAlertEvent } from '../support/alerts';
import { createTestServices } from '../support/createTestServices';

it('keeps the latest 1,000 events', async () => {
  const { database } = (await createTestServices()).services;
  const events = Array.from({ length: 1002 }, (_, index) =>
    createAlertEvent({ id: String(index), at: index }),
  );

  await addAlertEvents(database, events);

  const ids = (await listAlertEvents(database)).map(({ id }) => id);
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([1000, '1001', '2']);
});

it('stores markup and quotes in a title as text', async () => {
  const { database } = (await createTestServices()).services;
  const event = createAlertEvent({ title: `<b>Tom & Jo's "farm"</b>` });

  await addAlertEvents(database, [event]);

  expect(await listAlertEvents(database)).toEqual([event]);
});
