interface Size {
  readonly width: number;
  readonly height: number;
}

/** Scales a size in pixels down until its longer side is at most `maxSidePx`. Never scales up. */
export function fitWithin({ width, height }: Size, maxSidePx: number): Size {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
