export const LIGHT_PALETTE = {
  background: '#F3F6F5',
  surface: '#FFFFFF',
  surfaceVariant: '#E7EDEB',
  onSurface: '#111B20',
  onSurfaceVariant: '#56646D',
  outline: '#7C8A93',
  outlineVariant: '#D8E0DE',
  inverseSurface: '#111B20',
  inverseOnSurface: '#F2F5F7',
  backdrop: 'rgba(13, 19, 23, 0.5)',
  primary: '#08754D',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D3F1E3',
  onPrimaryContainer: '#05442D',
  error: '#B3261E',
  onError: '#FFFFFF',
  warning: '#8A5400',
  solar: '#9A5E00',
  solarFill: '#F0A81E',
  battery: '#08754D',
  gridImport: '#1B68C7',
  gridExport: '#7548D1',
  home: '#C2335B',
  idle: '#AEBAC2',
};

export type Palette = typeof LIGHT_PALETTE;

export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#0D1317',
  surface: '#172026',
  surfaceVariant: '#222E36',
  onSurface: '#F2F5F7',
  onSurfaceVariant: '#A3B0B9',
  outline: '#71818C',
  outlineVariant: '#2E3B44',
  inverseSurface: '#F2F5F7',
  inverseOnSurface: '#111B20',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  primary: '#43DDA0',
  onPrimary: '#06281B',
  primaryContainer: '#143B2E',
  onPrimaryContainer: '#C5F5E0',
  error: '#FF9C94',
  onError: '#3B0906',
  warning: '#FFC24B',
  solar: '#FFC24B',
  solarFill: '#FFC24B',
  battery: '#43DDA0',
  gridImport: '#74B8FF',
  gridExport: '#C7A2FF',
  home: '#FF8FA8',
  idle: '#55646F',
};

/** Returns `hexColor` (`#RRGGBB`) with an `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
