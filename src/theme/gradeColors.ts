import type { Letter } from '../domain/posture/grade';
import type { ColorName } from './colors';

export const GRADE_COLORS: Record<Letter, { text: ColorName; fill: ColorName }> = {
  A: { text: 'success', fill: 'mintTint' },
  B: { text: 'success', fill: 'mintTint' },
  C: { text: 'warningText', fill: 'sandTint' },
  D: { text: 'warningText', fill: 'sandTint' },
  F: { text: 'accentText', fill: 'peachTint' },
};
