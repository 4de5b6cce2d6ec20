/** Illustration colors. They are the same in both themes, because the figure is on a light disc. */
export const FIGURE_COLORS = {
  skin: '#C98A62',
  skinFar: '#B07450',
  cheek: '#E0715A',
  lips: '#7A3A2A',
  hair: '#2A1E1B',
  top: '#E8684A',
  topFar: '#C9543A',
  sleeve: '#F07C5E',
  legs: '#1F4A45',
  legsFar: '#163733',
  shoe: '#F2C879',
  shoeFar: '#DDB05E',
  wood: '#8B6F4E',
  chair: '#B9A688',
  leaf: '#2A7358',
  ink: '#16302C',
};

export const DISC_COLORS = { peach: '#FBE3D2', mint: '#DCEBE2', sky: '#DCE8F3', cream: '#FFFDF8' };

export type DiscColorName = keyof typeof DISC_COLORS;
