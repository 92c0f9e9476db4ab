export const BRAND_COLORS = {
  sunTop: '#FFD96B',
  sunBottom: '#FFA928',
  rays: '#FFC24B',
  slot: '#43DDA0',
  backgroundTop: '#16392F',
  backgroundBottom: '#0A1214',
} as const;

/** A sun that rises out of a slot. `sun` is filled; the rest is stroked. */
export const BRAND_MARK = {
  viewBoxSize: 100,
  strokeWidth: 7,
  sun: 'M31.7 72.5A24 24 0 1 1 68.3 72.5Z',
  rays: 'M50 24V17M30.6 30.3L26.5 24.6M69.4 30.3L73.5 24.6M18.6 46.8L12 44.6M81.4 46.8L88 44.6',
  slot: 'M19 62A9 9 0 0 0 19 80H81A9 9 0 0 0 81 62',
} as const;

/** The stand-in home screen behind the widget's preview. */
export const WALLPAPER_COLORS = {
  light: {
    skyTop: '#A9D6F5',
    skyBottom: '#FFEBC2',
    sun: '#FFC24B',
    farHill: '#8AD8B4',
    nearHill: '#4DBB8C',
  },
  dark: {
    skyTop: '#243B66',
    skyBottom: '#A8695C',
    sun: '#FFC24B',
    farHill: '#23604E',
    nearHill: '#184638',
  },
} as const;
