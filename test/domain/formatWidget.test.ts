import { formatWidget } from '@/domain/widget/formatWidget';
import { LIGHT_PALETTE } from '@/theme/palette';
import { initializeTranslations } from '@/translations';
import { MINUTE_MS } from '@/utils/duration';

import { NOW } from '../support/builders';
import { createWidgetData } from '../support/createWidgetData';

beforeAll(initializeTranslations);

function formatAtAge(data, ageMinutes = 0) {
  return formatWidget(data, NOW + ageMinutes * MINUTE_MS, LIGHT_PALETTE);
}

it('shows the plant, its SOC, solar power and home load', () => {
  expect(formatAtAge(createWidgetData())).toMatchObject({
    title: 'Maple Cottage',
    soc: '78%',
    metrics: [
      { label: 'Solar', value: '4,120\u00A0W' },
      { label: 'Home', value: '640\u00A0W' },
    ],
  });
});

it('shows power in the preferred unit', () => {
  expect(formatAtAge({ ...createWidgetData(), powerUnit: 'kW' })).toMatchObject(
    {
      metrics: [{ value: '4.12\u00A0kW' }, { value: '0.64\u00A0kW' }],
    },
  );
});

it('shows the update time in the time zone of the plant', () => {
  const data = { ...createWidgetData(), timeZone: 'Africa/Johannesburg' };

  expect(formatAtAge(data).updateTime).toBe('Updated 15:00');
});

it('marks a reading that lacks an inverter', () => {
  expect(formatAtAge(createWidgetData({ isPartial: true })).updateTime).toBe(
    'Partial, 14:00',
  );
});

it.each([
  [2300, 'Charging'],
  [-800, 'Discharging'],
  [5, 'Idle'],
])('describes a batteryW of %d as %s', (batteryW, expected) => {
  expect(formatAtAge(createWidgetData({ batteryW })).batteryStatus).toBe(
    expected,
  );
});

it.each([
  [0, 0],
  [78, 8],
  [100, 10],
])('fills cells for an SOC of %d', (soc, expectedCount) => {
  const { cellColors, batteryColor } = formatAtAge(createWidgetData({ soc }));

  expect(cellColors.filter(color => color === batteryColor)).toHaveLength(
    expectedCount,
  );
});

it('keeps a reading of 29 minutes current', () => {
  expect(formatAtAge(createWidgetData(), 29).updateTime).toBe('Updated 14:00');
});

it('marks a reading of 30 minutes as stale, with its date', () => {
  expect(formatAtAge(createWidgetData(), 30)).toMatchObject({
    batteryStatus: 'Out of date',
    updateTime: 'As of 17 Jun, 14:00',
  });
});

it('draws a stale reading in one grey', () => {
  const { batteryColor, valueColor, metrics } = formatAtAge(
    createWidgetData(),
    30,
  );

  expect(
    new Set([batteryColor, valueColor, ...metrics.map(({ color }) => color)]),
  ).toEqual(new Set([LIGHT_PALETTE.onSurfaceVariant]));
});

it('describes the whole reading for a screen reader', () => {
  expect(formatAtAge(createWidgetData()).accessibilityLabel).toBe(
    'Maple Cottage. Battery 78%, Charging. Solar 4,120\u00A0W. Home 640\u00A0W. Updated 14:00.',
  );
});

it('asks to link an account', () => {
  expect(formatAtAge({ isLinked: false })).toMatchObject({
    title: 'Sunslot',
    message: 'Tap to link your Sunsynk account',
  });
});

it('asks to choose a plant', () => {
  expect(formatAtAge({ isLinked: true, powerUnit: 'W' }).message).toBe(
    'Tap to choose a plant',
  );
});

it('names the plant that has no reading yet', () => {
  expect(
    formatAtAge({ ...createWidgetData(), reading: undefined }),
  ).toMatchObject({
    title: 'Maple Cottage',
    message: 'No reading yet.\nTap to check.',
  });
});
