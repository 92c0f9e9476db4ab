import { OVERRIDE_KINDS } from '@/domain/control/overrides';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/duration';

import { createSunsynkContext } from '../../support/sunsynk/createSunsynkContext';
import { createSettings } from '../../support/sunsynk/settingsFixtures';
import { createOwnerSlots } from '../../support/sunsynk/slotFixtures';

const EDITED_SLOTS = createOwnerSlots({ 3: { start: '06:00', powerW: 900 } });

describe.each(OVERRIDE_KINDS)('late and lost writes of %s', kind => {
  it('restores a block that was applied hours late', async () => {
    const { client, server, fakes } = await createSunsynkContext();
    server.setWriteBehavior({ delayMs: 3 * HOUR_MS });
    await client.writeOverride({ kind, isOn: false });
    fakes.clock.advance(2 * HOUR_MS);
    await client.readControls();
    fakes.clock.advance(HOUR_MS);
    server.setWriteBehavior();

    await client.writeOverride({ kind, isOn: true });

    expect(server.getSettings()).toEqual(createSettings());
  });

  it('restores a block that no read saw for a month', async () => {
    const { client, server, fakes } = await createSunsynkContext();
    await client.writeOverride({ kind, isOn: false });
    fakes.clock.advance(30 * DAY_MS);

    await client.writeOverride({ kind, isOn: true });

    expect(server.getSettings()).toEqual(createSettings());
  });

  it('keeps the baseline when the release is lost', async () => {
    const { client, server, fakes } = await createSunsynkContext();
    await client.writeOverride({ kind, isOn: false });
    server.setWriteBehavior({ outcome: 'lost' });
    await client.writeOverride({ kind, isOn: true });
    fakes.clock.advance(2 * DAY_MS);
    await client.readControls();
    server.setWriteBehavior();

    await client.writeOverride({ kind, isOn: true });

    expect(server.getSettings()).toEqual(createSettings());
  });

  it('undoes a block that is still pending', async () => {
    const { client, server, fakes } = await createSunsynkContext();
    server.setWriteBehavior({ delayMs: MINUTE_MS });
    await client.writeOverride({ kind, isOn: false });

    await client.writeOverride({ kind, isOn: true });
    fakes.clock.advance(MINUTE_MS);

    expect(server.getSettings()).toEqual(createSettings());
  });

  it('has the baseline of a block that a later write superseded', async () => {
    const { client, server, fakes } = await createSunsynkContext();
    server.setWriteBehavior({ delayMs: 5 * MINUTE_MS });
    await client.writeOverride({ kind, isOn: false });
    fakes.clock.advance(2 * MINUTE_MS);
    server.setWriteBehavior();
    await client.writeSchedule(EDITED_SLOTS);
    await client.readControls();

    fakes.clock.advance(3 * MINUTE_MS);

    expect(await client.readControls()).toMatchObject({
      overrides: { [`${kind}On`]: false },
      missingBaselines: [],
    });
  });
});

describe('a table that has not been applied', () => {
  it('is carried by a toggle within the confirmation timeout', async () => {
    const { client, server, fakes } = await createSunsynkContext();
    server.setWriteBehavior({ delayMs: MINUTE_MS });
    await client.writeSchedule(EDITED_SLOTS);

    await client.writeOverride({ kind: 'export', isOn: false });
    fakes.clock.advance(MINUTE_MS);

    expect((await client.readControls()).slots).toEqual(EDITED_SLOTS);
  });

  it('is not sent again by a toggle after the confirmation timeout', async () => {
    const { client, server, fakes } = await createSunsynkContext();
    server.setWriteBehavior({ outcome: 'lost' });
    await client.writeSchedule(EDITED_SLOTS);
    fakes.clock.advance(2 * MINUTE_MS);
    server.setWriteBehavior();

    await client.writeOverride({ kind: 'export', isOn: false });

    expect((await client.readControls()).slots).toEqual(createOwnerSlots());
  });

  it('is not sent again by a toggle after a refusal', async () => {
    const { client, server } = await createSunsynkContext();
    server.setWriteBehavior({ outcome: 'refused' });
    await client.writeSchedule(EDITED_SLOTS).catch(() => {});
    server.setWriteBehavior();

    await client.writeOverride({ kind: 'export', isOn: false });

    expect((await client.readControls()).slots).toEqual(createOwnerSlots());
  });

  it('does not replace the powers that Discharge would restore', async () => {
    const { client, server } = await createSunsynkContext();
    await client.writeOverride({ kind: 'discharge', isOn: false });
    server.setWriteBehavior({ outcome: 'lost' });

    await client.writeSchedule(EDITED_SLOTS);

    expect((await client.readControls()).slots).toEqual(createOwnerSlots());
  });
});
