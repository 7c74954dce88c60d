export interface Palette {
  colorScheme: 'light' | 'dark';
  page: string;
  card: string;
  /** The background of a control on a card. */
  control: string;
  hairline: string;
  textStrong: string;
  textNormal: string;
  textQuiet: string;
  action: string;
  onAction: string;
  actionWash: string;
  /** Pro and met goals. */
  gold: string;
  danger: string;
  backdrop: string;
  shadow: string;
}

export const DARK_PALETTE: Palette = {
  colorScheme: 'dark',
  page: '#151718',
  card: '#1E2024',
  control: '#26292F',
  hairline: 'rgba(255, 255, 255, 0.08)',
  textStrong: '#FFFFFF',
  textNormal: '#BDC3CB',
  textQuiet: '#989DA4',
  action: '#8DC28A',
  onAction: '#14201A',
  actionWash: '#1A3326',
  gold: '#FFB800',
  danger: '#F0827E',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.45)',
};

export const LIGHT_PALETTE: Palette = {
  colorScheme: 'light',
  page: '#F4F6F3',
  card: '#FFFFFF',
  control: '#EBEFEA',
  hairline: 'rgba(20, 32, 26, 0.1)',
  textStrong: '#15201A',
  textNormal: '#3F4A45',
  textQuiet: '#5C6661',
  action: '#2C7439',
  onAction: '#FFFFFF',
  actionWash: '#DDEEDB',
  gold: '#8A6100',
  danger: '#B3261E',
  backdrop: 'rgba(12, 18, 15, 0.55)',
  shadow: 'rgba(20, 32, 26, 0.22)',
};
