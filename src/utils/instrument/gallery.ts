type Point = { x: number; y: number };
type Size = { width: number; height: number };

/** A scale about the viewport's center, then a translation. */
type Zoom = Point & { scale: number };

const MAX_SCALE = 5;

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

/** A decoded photo takes up to 16 MB, so only the current page and its neighbors are rendered. */
export const isPageNearby = (index: number, currentIndex: number): boolean =>
  Math.abs(index - currentIndex) <= 1;

/** Moves the content by `offset`, as far as it still covers the viewport. */
export const panZoom = (zoom: Zoom, offset: Point, viewport: Size): Zoom => {
  'worklet';
  const clampTranslation = (translation: number, length: number) => {
    const limit = (length * (zoom.scale - 1)) / 2;
    return Math.max(Math.min(translation, limit), -limit);
  };
  return {
    x: clampTranslation(zoom.x + offset.x, viewport.width),
    y: clampTranslation(zoom.y + offset.y, viewport.height),
    scale: zoom.scale,
  };
};

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` fixed. */
export const scaleZoom = (
  zoom: Zoom,
  factor: number,
  focalPoint: Point,
  viewport: Size,
): Zoom => {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (viewport.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (viewport.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return panZoom({ x: zoom.x, y: zoom.y, scale }, offset, viewport);
};
