export const SPACING = { tiny: 4, small: 8, gap: 12, medium: 16, margin: 20, large: 28 };

export const RADII = { small: 14, card: 24, round: 999 };

export const SIZES = { touchTarget: 44, button: 56, icon: 20 };
