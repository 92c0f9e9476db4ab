import type { ReactElement } from 'react';
import { useId } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { getGridColor } from '@/components/dashboard/describeFlow';
import { useAppTheme } from '@/theme/themes';
import type { PowerFlow } from '@/types/reading';

import { Building } from './Building';
import { Cable } from './Cable';
import { Equipment } from './Equipment';

interface HouseDrawingProps {
  flow: PowerFlow;
  /** From 0 at night to 1 at the array's full power. */
  sunStrength: number;
  isMoving: boolean;
}

const PYLON_PATH =
  'M199,311 l5,-22 h2 l5,22 M196,294 h18 M198,299.5 h14 M202,299.5 l7.5,8.5 M208,299.5 l-7.5,8.5';

function Sun({ strength }: { strength: number }): ReactElement {
  const { solarFill } = useAppTheme().colors;
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={solarFill} stopOpacity={0.45} />
          <Stop offset={0.4} stopColor={solarFill} stopOpacity={0.16} />
          <Stop offset={1} stopColor={solarFill} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle
        cx={236}
        cy={104}
        r={40 + 56 * strength}
        fill={`url(#${gradientId})`}
      />
      <Circle cx={238} cy={92} r={13} fill={solarFill} />
    </G>
  );
}

/** The house and its flows, in the coordinates of a 390 × 330 view box. */
export function HouseDrawing({
  flow,
  sunStrength,
  isMoving,
}: HouseDrawingProps): ReactElement {
  const { colors } = useAppTheme();
  const gridColor = colors[getGridColor(flow.gridW)];
  return (
    <G>
      {sunStrength > 0 && <Sun strength={sunStrength} />}
      <Building />
      <Cable
        path="M176,213 V230"
        powerW={flow.pvW}
        color={colors.solarFill}
        isMoving={isMoving}
      />
      <Cable
        path="M176,237.8 L125,212.3"
        powerW={flow.batteryW}
        color={colors.battery}
        isMoving={isMoving}
      />
      <Cable
        path="M176,237.8 L216.8,258.2 L257.5,237.8"
        powerW={flow.loadW}
        color={colors.home}
        isMoving={isMoving}
      />
      <Cable
        path="M205,300 L152,273.8 L176,261.8 V237.8"
        powerW={flow.gridW}
        color={gridColor}
        isMoving={isMoving}
      />
      <Equipment soc={flow.soc} />
      <G stroke={gridColor} strokeLinecap="round" strokeLinejoin="round">
        <Circle
          cx={205}
          cy={300}
          r={17}
          fill={colors.surface}
          strokeWidth={2}
        />
        <Path d={PYLON_PATH} fill="none" strokeWidth={1.5} />
      </G>
    </G>
  );
}
