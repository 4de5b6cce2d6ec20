const MAX_LEVEL_ROLL_DEG = 3;
const MAX_GRADABLE_ROLL_DEG = 10;

export function isRollLevel(rollDeg: number): boolean {
  return Math.abs(rollDeg) <= MAX_LEVEL_ROLL_DEG;
}

export function isRollGradable(rollDeg: number): boolean {
  return Math.abs(rollDeg) <= MAX_GRADABLE_ROLL_DEG;
}
