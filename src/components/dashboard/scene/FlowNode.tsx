import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { GUTTER, SPACING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';

interface FlowNodeProps {
  label: string;
  color: ColorName;
  /** Absent when there is no reading. */
  powerW?: number;
  caption?: string;
  row: 'top' | 'bottom';
  column: 'left' | 'right';
  isCompact: boolean;
  isStale: boolean;
  isLoading: boolean;
}

const MAX_FONT_SCALE = 1.3;

/** One of the four labels in the scene's corners. */
export function FlowNode({
  label,
  color,
  powerW,
  caption,
  row,
  column,
  isCompact,
  isStale,
  isLoading,
}: FlowNodeProps): ReactElement {
  const { value, unit } = useFormatters().getPowerQuantity(
    Math.abs(powerW ?? 0),
  );
  return (
    <View accessible style={[styles.node, styles[row], styles[column]]}>
      <Text
        variant="label"
        color={isStale ? 'onSurfaceVariant' : color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
      {isLoading ? (
        <Skeleton height={24} style={styles.skeleton} />
      ) : (
        <Text
          variant={isCompact ? 'value' : 'valueLarge'}
          color={
            isStale || powerW === undefined ? 'onSurfaceVariant' : 'onSurface'
          }
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {powerW === undefined ? '–' : value}
          <Text variant="caption"> {unit}</Text>
        </Text>
      )}
      {row === 'bottom' && (
        <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {caption ?? ' '}
        </Text>
      )}
    </View>
  );
}

const EDGE_MARGIN = GUTTER + SPACING / 2;

const styles = StyleSheet.create({
  node: { position: 'absolute' },
  top: { top: 0 },
  bottom: { bottom: 0 },
  left: { left: EDGE_MARGIN, alignItems: 'flex-start' },
  right: { right: EDGE_MARGIN, alignItems: 'flex-end' },
  skeleton: { width: 84, marginVertical: 4, borderRadius: SPACING },
});
