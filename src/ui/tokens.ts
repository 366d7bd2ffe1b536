/** `warning` means stale or unsent. `danger` is only for overdue, danger and deletion. */
export type Tone = 'neutral' | 'action' | 'warning' | 'danger';

export interface ToneColors {
  /** Text and icons on `container` or on a surface, and the fill of a solid control. */
  main: string;
  onMain: string;
  container: string;
}

export interface ColorTokens extends Record<Tone, ToneColors> {
  background: string;
  surface: string;
  text: string;
  mutedText: string;
  outline: string;
  divider: string;
  backdrop: string;
  /** The controls that float on the chart. */
  mapControl: {
    fill: string;
    border: string;
    text: string;
    activeText: string;
    warningText: string;
    chipFill: string;
  };
  chart: {
    water: string;
    land: string;
    approximateWater: string;
    shore: string;
    landLabel: string;
    waterLabel: string;
    halo: string;
    route: string;
    trail: string;
    ownPosition: string;
    inactive: string;
  };
}

export const lightColors: ColorTokens = {
  background: '#F3F1E9',
  surface: '#FDFCF8',
  text: '#12263A',
  mutedText: '#475A6B',
  outline: '#72808B',
  divider: '#D8D7CC',
  backdrop: 'rgba(11, 22, 34, 0.55)',
  neutral: { main: '#2B4055', onMain: '#FFFFFF', container: '#E2E4DF' },
  action: { main: '#08646A', onMain: '#FFFFFF', container: '#D0E9E5' },
  warning: { main: '#784700', onMain: '#FFFFFF', container: '#FBE5B0' },
  danger: { main: '#B0231B', onMain: '#FFFFFF', container: '#FBE1DD' },
  mapControl: {
    fill: '#14293D',
    border: '#14293D',
    text: '#F3F1E9',
    activeText: '#7FDFD8',
    warningText: '#F7C968',
    chipFill: 'rgba(253, 252, 248, 0.88)',
  },
  chart: {
    water: '#CFE5F0',
    land: '#F0E2B6',
    approximateWater: '#D9E6DF',
    shore: '#6A6147',
    landLabel: '#33301F',
    waterLabel: '#27597D',
    halo: '#FDFCF8',
    route: '#B4177F',
    trail: '#12263A',
    ownPosition: '#1666C5',
    inactive: '#6B7680',
  },
};

export const darkColors: ColorTokens = {
  background: '#0B1622',
  surface: '#142332',
  text: '#ECEEE8',
  mutedText: '#A9B8C4',
  outline: '#76889A',
  divider: '#283B4D',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  neutral: { main: '#D3DCE2', onMain: '#0B1622', container: '#233648' },
  action: { main: '#66D3CD', onMain: '#04282B', container: '#11434A' },
  warning: { main: '#F7C968', onMain: '#2E1F00', container: '#43320C' },
  danger: { main: '#FF9D93', onMain: '#3D0805', container: '#521A17' },
  mapControl: {
    fill: '#1F3850',
    border: '#54708A',
    text: '#ECEEE8',
    activeText: '#7FDFD8',
    warningText: '#F7C968',
    chipFill: 'rgba(11, 22, 34, 0.88)',
  },
  chart: {
    water: '#0C2234',
    land: '#3A3B30',
    approximateWater: '#1F3036',
    shore: '#8B8A6E',
    landLabel: '#DDD9C2',
    waterLabel: '#8FB9D6',
    halo: '#0B1622',
    route: '#F277C6',
    trail: '#ECEEE8',
    ownPosition: '#62A8FF',
    inactive: '#8D99A4',
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { sm: 8, md: 14, lg: 24, full: 999 } as const;
export const MIN_TOUCH_SIZE = 48;
export const HEADER_HEIGHT = 60;
/** Text on a map scales with the system font size up to this factor. */
export const MAX_MAP_FONT_SCALE = 1.3;
