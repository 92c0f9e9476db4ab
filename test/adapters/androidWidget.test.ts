import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { renderAndroidWidget } from '@/adapters/widget/android/renderAndroidWidget';
import { initializeTranslations } from '@/translations';
import { HOUR_MS } from '@/utils/duration';

import { NOW } from '../support/builders';
import { createWidgetData } from '../support/createWidgetData';

const SMALL_WIDTH_DP = 150;
const MEDIUM_WIDTH_DP = 320;

beforeAll(initializeTranslations);

function buildTree({
  data = createWidgetData(),
  now = NOW,
  widthDp = SMALL_WIDTH_DP,
  theme = 'light',
} = {}) {
  return buildWidgetTree(renderAndroidWidget(data, now, widthDp)[theme]);
}

function listTexts({ props, children = [] }) {
  return props.text ? [props.text] : children.flatMap(listTexts);
}

it('lays out the small widget', () => {
  expect(listTexts(buildTree())).toEqual([
    'Maple Cottage',
    '78%',
    'Solar',
    '4,120\u00A0W',
    'Home',
    '640\u00A0W',
    'Updated 14:00',
  ]);
});

it('lays out the medium widget', () => {
  expect(listTexts(buildTree({ widthDp: MEDIUM_WIDTH_DP }))).toEqual([
    'Maple Cottage',
    'Updated 14:00',
    '78%',
    'Charging',
    'Solar',
    '4,120\u00A0W',
    'Home',
    '640\u00A0W',
  ]);
});

it('lays out a message', () => {
  expect(listTexts(buildTree({ data: { isLinked: false } }))).toEqual([
    'Sunslot',
    'Tap to link your Sunsynk account',
  ]);
});

it('dates the reading when a later redraw finds it stale', () => {
  expect(listTexts(buildTree({ now: NOW + HOUR_MS }))).toContain(
    'As of 17 Jun, 14:00',
  );
});

it('opens the plant on a tap', () => {
  expect(buildTree().props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'sunslot://plant/1001' },
  });
});

it.each([
  ['light', '#FFFFFF'],
  ['dark', '#172026'],
])('has the background of the %s theme', (theme, expected) => {
  expect(buildTree({ theme }).props.backgroundColor).toBe(expected);
});
