import type { Placement } from './geometry';
import type { Pose } from './poses';
import type { Rhythm } from './rhythm';

/** How the figure performs one move, in the figure's coordinates. */
export interface Motion {
  readonly start: Pose;
  readonly end: Pose;
  readonly rhythm: Rhythm;
  /** The square that the disc shows. */
  readonly frame: { readonly centerX: number; readonly centerY: number; readonly size: number };
  /** The arrow's tip in the end pose. It points along the placement's +x axis. */
  readonly arrow: Placement;
  readonly furniture: 'chair' | 'desk' | null;
  /** Set for a small movement, which is hard to see without the start pose behind it. */
  readonly showsStartPose: boolean;
}
