import { runInNewContext } from 'node:vm';

import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';

import { createTimeline } from '@/adapters/widget/ios/createTimeline';
import { IosWidgetLayout } from '@/adapters/widget/ios/IosWidgetLayout';
import { initializeTranslations } from '@/translations';
import { HOUR_MS } from '@/utils/duration';

import { NOW } from '../support/builders';
import { createWidgetData } from '../support/createWidgetData';

beforeAll(initializeTranslations);

/** Evaluates the compiled layout with only the widget extension's globals. */
function renderLayout(props, environment = {}) {
  const createNode = (type, nodeProps) => ({ type, ...nodeProps });
  const layout = runInNewContext(`(${IosWidgetLayout})`, {
    ...swiftUi,
    ...modifiers,
    _jsx: createNode,
    _jsxs: createNode,
  });
  return layout(props, {
    widgetFamily: 'systemSmall',
    colorScheme: 'light',
    ...environment,
  });
}

function createProps(data = createWidgetData()) {
  return createTimeline(data, NOW)[0].props;
}

function listTexts(node) {
  return typeof node === 'string'
    ? [node]
    : [node.children ?? []].flat(2).flatMap(listTexts);
}

describe('timeline', () => {
  it('turns stale 30 minutes after the reading, with no update from the app', () => {
    const entries = createTimeline(createWidgetData(), NOW);

    expect(
      entries.map(({ date, props }) => [
        date.toISOString(),
        props.light.updateTime,
      ]),
    ).toEqual([
      ['2026-06-17T13:00:00.000Z', 'Updated 14:00'],
      ['2026-06-17T13:30:00.000Z', 'As of 17 Jun, 14:00'],
    ]);
  });

  it('has one entry for a reading that is already stale', () => {
    expect(createTimeline(createWidgetData(), NOW + HOUR_MS)).toHaveLength(1);
  });

  it.each([
    ['a reading', createWidgetData()],
    ['a message', { isLinked: false }],
  ])('has no undefined field in %s', (_title, data) => {
    const props = createProps(data);

    expect(JSON.parse(JSON.stringify(props))).toStrictEqual(props);
  });
});

describe('layout', () => {
  it('lays out the small widget', () => {
    expect(listTexts(renderLayout(createProps()))).toEqual([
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
    expect(
      listTexts(renderLayout(createProps(), { widgetFamily: 'systemMedium' })),
    ).toEqual([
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
    expect(listTexts(renderLayout(createProps({ isLinked: false })))).toEqual([
      'Sunslot',
      'Tap to link your Sunsynk account',
    ]);
  });

  it('draws a symbol for the empty props of a placeholder', () => {
    expect(renderLayout({}).systemName).toBe('sun.max.fill');
  });

  it('opens the plant on a tap', () => {
    expect(renderLayout(createProps()).modifiers).toContainEqual(
      modifiers.widgetURL('sunslot://plant/1001'),
    );
  });

  it('has the dark background in dark mode', () => {
    expect(
      renderLayout(createProps(), { colorScheme: 'dark' }).modifiers,
    ).toContainEqual(modifiers.containerBackground('#172026', 'widget'));
  });
});
