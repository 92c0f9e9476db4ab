import type { ReactElement } from 'react';
import type { HexColor } from 'react-native-android-widget';
import { FlexWidget } from 'react-native-android-widget';

import type {
  WidgetContent,
  WidgetMessage,
  WidgetMetric,
  WidgetReading,
  WidgetSize,
} from '@/types/widget';

import { BatteryCells, Icon, Label, Spacer } from './primitives';

const FILL = { width: 'match_parent', height: 'match_parent' } as const;
const ROW = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
} as const;
const HALF_COLUMN = { flex: 1, width: 0, height: 'match_parent' } as const;

interface ReadingProps {
  reading: WidgetReading;
}

function SmallReading({ reading }: ReadingProps): ReactElement {
  return (
    <FlexWidget style={FILL}>
      <Label
        text={reading.title}
        size={13}
        weight="600"
        color={reading.titleColor}
      />
      <Label
        text={reading.soc}
        size={30}
        weight="700"
        color={reading.valueColor}
      />
      <BatteryCells colors={reading.cellColors} height={7} />
      <Spacer />
      {reading.metrics.map(metric => (
        <FlexWidget key={metric.kind} style={ROW}>
          <Icon kind={metric.kind} size={14} color={metric.color} />
          <FlexWidget style={{ flex: 1, width: 0, marginLeft: 4 }}>
            <Label text={metric.label} size={12} color={reading.labelColor} />
          </FlexWidget>
          <Label
            text={metric.value}
            size={13}
            weight="700"
            color={reading.valueColor}
          />
        </FlexWidget>
      ))}
      <Spacer />
      <Label
        text={reading.updateTime}
        size={11}
        color={reading.updateTimeColor}
      />
    </FlexWidget>
  );
}

function MetricTile({
  reading,
  metric,
}: ReadingProps & { metric: WidgetMetric }): ReactElement {
  return (
    <FlexWidget
      style={{
        ...ROW,
        flex: 1,
        height: 0,
        flexGap: 6,
        paddingHorizontal: 8,
        borderRadius: 12,
        backgroundColor: metric.tileColor as HexColor,
      }}
    >
      <Icon kind={metric.kind} size={20} color={metric.color} />
      <FlexWidget>
        <Label text={metric.label} size={11} color={reading.labelColor} />
        <Label
          text={metric.value}
          size={16}
          weight="700"
          color={reading.valueColor}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

function MediumReading({ reading }: ReadingProps): ReactElement {
  return (
    <FlexWidget style={{ ...FILL, flexDirection: 'row', flexGap: 14 }}>
      <FlexWidget style={HALF_COLUMN}>
        <Label
          text={reading.title}
          size={13}
          weight="600"
          color={reading.titleColor}
        />
        <Label
          text={reading.updateTime}
          size={11}
          color={reading.updateTimeColor}
        />
        <Spacer />
        <Label
          text={reading.soc}
          size={40}
          weight="700"
          color={reading.valueColor}
        />
        <FlexWidget style={{ width: 'match_parent', flexGap: 6 }}>
          <Label
            text={reading.batteryStatus}
            size={13}
            weight="600"
            color={reading.batteryColor}
          />
          <BatteryCells colors={reading.cellColors} height={10} />
        </FlexWidget>
      </FlexWidget>
      <FlexWidget style={{ ...HALF_COLUMN, flexGap: 6 }}>
        {reading.metrics.map(metric => (
          <MetricTile key={metric.kind} reading={reading} metric={metric} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

function Message({ message }: { message: WidgetMessage }): ReactElement {
  return (
    <FlexWidget style={FILL}>
      <Icon kind="solar" size={32} color={message.iconColor} />
      <Spacer />
      <Label
        text={message.title}
        size={15}
        weight="600"
        color={message.titleColor}
      />
      <Label
        text={message.message}
        size={13}
        maxLines={3}
        color={message.labelColor}
      />
    </FlexWidget>
  );
}

interface AndroidWidgetLayoutProps {
  content: WidgetContent;
  size: WidgetSize;
}

/** Becomes a tree of Android views, so it can use no hook and no fragment. */
export function AndroidWidgetLayout({
  content,
  size,
}: AndroidWidgetLayoutProps): ReactElement {
  const Reading = size === 'small' ? SmallReading : MediumReading;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.accessibilityLabel}
      style={{
        ...FILL,
        padding: 14,
        borderRadius: 22,
        backgroundColor: content.backgroundColor as HexColor,
      }}
    >
      {content.kind === 'message' ? (
        <Message message={content} />
      ) : (
        <Reading reading={content} />
      )}
    </FlexWidget>
  );
}
