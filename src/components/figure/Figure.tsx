import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { drawBody } from './drawBody';
import type { Pose } from './poses';

/** The SVG props that a layer does not set itself. */
export const LAYER_DEFAULTS = { fill: 'none', strokeWidth: 1.3, strokeLinecap: 'round' } as const;

/** The figure as an SVG group, about 380 units tall with her feet at the origin. */
export function Figure({ pose }: { readonly pose: Pose }): ReactElement {
  return (
    <G>
      {drawBody(pose).map((layer, index) => (
        <Path key={index} {...LAYER_DEFAULTS} {...layer} />
      ))}
    </G>
  );
}
