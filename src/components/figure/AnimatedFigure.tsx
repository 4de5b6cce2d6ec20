import type { ReactElement } from 'react';
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useDerivedValue,
} from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import { blendPoses } from './blendPoses';
import { drawBody } from './drawBody';
import { LAYER_DEFAULTS } from './Figure';
import type { Layer } from './pathData';
import type { Pose } from './poses';

interface AnimatedLayerProps {
  readonly layer: Layer;
  readonly index: number;
  readonly layers: DerivedValue<Layer[]>;
}

interface AnimatedFigureProps {
  readonly start: Pose;
  readonly end: Pose;
  /** 0 shows `start` and 1 shows `end`. */
  readonly stretch: DerivedValue<number>;
}

export const AnimatedPath = Animated.createAnimatedComponent(Path);

function AnimatedLayer({ layer, index, layers }: AnimatedLayerProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: layers.get()[index]?.d }));
  return <AnimatedPath {...LAYER_DEFAULTS} {...layer} animatedProps={animatedProps} />;
}

/** `Figure`, redrawn on the UI thread. */
export function AnimatedFigure({ start, end, stretch }: AnimatedFigureProps): ReactElement {
  const layers = useDerivedValue(() => drawBody(blendPoses(start, end, stretch.get())));
  return (
    <G>
      {drawBody(start).map((layer, index) => (
        <AnimatedLayer key={index} layer={layer} index={index} layers={layers} />
      ))}
    </G>
  );
}
