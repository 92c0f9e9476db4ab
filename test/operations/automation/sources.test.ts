import {
  getWinterRange,
  getWinterTime,
  NIGHT_BANDS,
  setUpAutomation,
} from '../../support/automation';

function setUpSunnyWithBump() {
  return setUpAutomation({
    prepareFakes: ({ tariffFeed, forecastSource }) => {
      forecastSource.setState({ clearSkyIndex: 1 });
      tariffFeed.announceBumpSlot(getWinterRange('14:00', '15:00'));
    },
  });
}

describe('while the forecast fails', () => {
  it('keeps the last plan past 16:00', async () => {
    const { fakes, checkAt, readState } = await setUpAutomation();
    fakes.forecastSource.setState({ isFailing: true });

    await checkAt('16:05');

    expect(await readState()).toMatchObject({
      isPlanKept: true,
      sourceFailures: ['forecastUnavailable'],
      plan: { createdAt: getWinterTime('12:00') },
    });
  });

  it('makes the postponed plan once the forecast returns', async () => {
    const { fakes, checkAt, readState } = await setUpAutomation();
    fakes.forecastSource.setState({ isFailing: true });
    await checkAt('16:05');
    fakes.forecastSource.setState({ isFailing: false });

    await checkAt('16:20');

    expect(await readState()).toMatchObject({
      sourceFailures: [],
      plan: { createdAt: getWinterTime('16:20') },
    });
  });

  it('removes a withdrawn bump slot and keeps the solar-aware target', async () => {
    const { fakes, checkAt, getSlotAt } = await setUpSunnyWithBump();
    const nightSlot = getSlotAt('02:00');
    fakes.forecastSource.setState({ isFailing: true });
    fakes.tariffFeed.withdrawBumpSlots();

    await checkAt('13:50');

    expect(getSlotAt('14:30').gridCharge).toBe(false);
    expect(getSlotAt('02:00').targetSoc).toBe(nightSlot.targetSoc);
  });

  it('fills the battery when there never was a forecast', async () => {
    const { getSlotAt } = await setUpAutomation({
      prepareFakes: ({ forecastSource }) =>
        forecastSource.setState({ isFailing: true }),
    });

    expect(getSlotAt('02:00')).toMatchObject({
      gridCharge: true,
      targetSoc: 100,
    });
  });
});

describe('while the supplier fails', () => {
  it.each([
    ['unreachable', 'supplierUnreachable'],
    ['rejected', 'supplierRejected'],
  ] as const)('keeps the last plan when it is %s', async (fault, failure) => {
    const { fakes, checkAt, getSlotAt, readState } = await setUpSunnyWithBump();
    fakes.tariffFeed.setState({ fault });

    await checkAt('13:00');

    expect(getSlotAt('14:30').gridCharge).toBe(true);
    expect(await readState()).toMatchObject({
      isPlanKept: true,
      sourceFailures: [failure],
    });
  });

  it('follows the weather again once the last plan is three days old', async () => {
    const { fakes, checkAt, getSlotAt } = await setUpAutomation({
      prepareFakes: ({ forecastSource }) =>
        forecastSource.setState({ clearSkyIndex: 1 }),
    });
    fakes.tariffFeed.setState({ fault: 'rejected' });
    fakes.forecastSource.setState({ clearSkyIndex: 0 });

    await checkAt('16:05', 3);

    expect(getSlotAt('02:00').targetSoc).toBe(100);
  });

  it('removes a bump slot that has ended', async () => {
    const { fakes, checkAt, getSlotAt } = await setUpSunnyWithBump();
    fakes.tariffFeed.setState({ fault: 'unreachable' });

    await checkAt('15:05');

    expect(getSlotAt('14:30').gridCharge).toBe(false);
  });
});

describe('the supplier’s rates', () => {
  const [night, day] = NIGHT_BANDS;
  const LATER_NIGHT = [
    { ...night!, start: '01:00' },
    { ...day!, end: '01:00' },
  ];
  const EDITED_BANDS = NIGHT_BANDS.map(band => ({ ...band, exportP: 5 }));

  it('replan at the next check when they change', async () => {
    const { fakes, checkAt, getSlotAt } = await setUpAutomation();
    fakes.tariffFeed.setState({ rates: LATER_NIGHT });

    await checkAt('12:15');

    expect(getSlotAt('00:30').gridCharge).toBe(false);
  });

  it('do not undo the owner’s edits while they stay the same', async () => {
    const { checkAt, readRecords } = await setUpAutomation({
      bands: EDITED_BANDS,
    });

    await checkAt('12:15');

    expect((await readRecords()).tariff?.bands).toEqual(EDITED_BANDS);
  });

  it('keep the owner’s export price when they change', async () => {
    const { fakes, checkAt, readRecords } = await setUpAutomation({
      bands: EDITED_BANDS,
    });
    fakes.tariffFeed.setState({ rates: LATER_NIGHT });

    await checkAt('12:15');

    expect((await readRecords()).tariff?.bands).toMatchObject([
      { start: '01:00', exportP: 5 },
      { end: '01:00', exportP: 5 },
    ]);
  });

  it('are ignored when they leave a gap', async () => {
    const { fakes, checkAt, readRecords } = await setUpAutomation();
    fakes.tariffFeed.setState({ rates: [night!] });

    await checkAt('12:15');

    expect((await readRecords()).tariff?.bands).toEqual(NIGHT_BANDS);
  });
});
