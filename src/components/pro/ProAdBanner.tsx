import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/themes';
import type { AdSlotProps } from '@/types/entryComponents';

const PRICE_BAR_HEIGHTS = [22, 18, 8, 8, 8, 26];
const CHEAP_BAR_HEIGHT = 8;

/** The banner's height is fixed, so its text cannot grow without limit. */
const MAX_FONT_SCALE = 1.3;

function PriceGlyph(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={40} height={30}>
      <Circle cx={23.5} cy={10} r={6} fill={colors.solarFill} />
      {PRICE_BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={index * 7}
          y={29 - height}
          width={5}
          height={height}
          rx={2.5}
          fill={height === CHEAP_BAR_HEIGHT ? colors.gridImport : colors.idle}
        />
      ))}
    </Svg>
  );
}

/** The bundled `AdSlot`. It advertises Pro and loads nothing. */
export function ProAdBanner({ onPress }: AdSlotProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.banner}>
      <View style={styles.mark}>
        <Text
          variant="small"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t('pro.ad.mark')}
        </Text>
      </View>
      <PriceGlyph />
      <Text
        variant="label"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {t('pro.ad.message')}
      </Text>
      <Text
        variant="label"
        color="primary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t('pro.ad.action')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING + 2,
    paddingHorizontal: 1.5 * SPACING,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  mark: {
    paddingHorizontal: SPACING / 2,
    borderRadius: SPACING / 2,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  message: { flex: 1 },
}));
