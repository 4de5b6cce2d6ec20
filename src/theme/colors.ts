export const LIGHT_COLORS = {
  background: '#FAF6EE',
  surface: '#FFFFFF',
  text: '#16302C',
  secondaryText: '#566863',
  border: '#E7E0D2',
  /** The outline of a control or mark that must be visible: 3:1 on background and surface. */
  outline: '#85918C',
  primary: '#1F4A45',
  onPrimary: '#FFFFFF',
  accent: '#E8684A',
  accentText: '#A93C24',
  success: '#2A7358',
  onSuccess: '#FFFFFF',
  warningText: '#7A5A08',
  peachTint: '#FBE3D2',
  mintTint: '#DCEBE2',
  skyTint: '#DCE8F3',
  sandTint: '#FBEFC9',
  /** The unfilled part of a progress indicator, on any tint. */
  track: 'rgba(22, 48, 44, 0.12)',
  scrim: 'rgba(15, 26, 24, 0.5)',
  /** The disc behind the figure. It is light in both themes, because her hair and legs are dark. */
  figureDisc: '#FFFDF8',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0F1A18',
  surface: '#1A2926',
  text: '#F2EFE6',
  secondaryText: '#A3B3AE',
  border: '#2B3D39',
  outline: '#667A74',
  primary: '#A9DCC6',
  onPrimary: '#0F1A18',
  accent: '#F28A6C',
  accentText: '#F6A088',
  success: '#8FD3B4',
  onSuccess: '#0F1A18',
  warningText: '#F2C879',
  peachTint: '#45302A',
  mintTint: '#24403A',
  skyTint: '#243645',
  sandTint: '#40361C',
  track: 'rgba(242, 239, 230, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  figureDisc: '#E9E6DB',
};
