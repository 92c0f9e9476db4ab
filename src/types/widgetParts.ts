import type { ReactElement, ReactNode } from 'react';

import type { WidgetMetric } from './widget';

/** `share` divides the parent's free space. An absent length fits the content. */
export type BoxLength = 'fill' | 'share' | number;

export interface BoxProps {
  /** A row centres its children vertically. */
  isRow?: boolean;
  width?: BoxLength;
  height?: BoxLength;
  gap?: number;
  paddingHorizontal?: number;
  borderRadius?: number;
  color?: string;
  children?: ReactNode;
}

export interface LabelProps {
  text: string;
  size: number;
  color: string;
  weight?: 'regular' | 'semiBold' | 'bold';
  maxLines?: number;
}

export interface IconProps {
  kind: WidgetMetric['kind'];
  size: number;
  color: string;
}

/** The elements with which one renderer draws `WidgetLayout`. */
export interface WidgetParts {
  Box: (props: BoxProps) => ReactElement;
  /** Ignores the system's font scale, because a widget cannot grow or scroll. */
  Label: (props: LabelProps) => ReactElement;
  Icon: (props: IconProps) => ReactElement;
}
