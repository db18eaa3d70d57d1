import { NO_ZOOM, panZoom, scaleZoom } from '@/utils/instrument/gallery';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

describe('photo zoom', () => {
  it('keeps the content under the focal point fixed', () => {
    expect(scaleZoom(NO_ZOOM, 2, { x: 100, y: 600 }, VIEWPORT)).toEqual({
      x: 100,
      y: -200,
      scale: 2,
    });
  });

  it.each([
    [0.5, 1],
    [20, 5],
  ])('limits a factor of %d to a scale of %d', (factor, expected) => {
    expect(scaleZoom(NO_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(expected);
  });

  it('stops a drag at the edges of the content', () => {
    expect(
      panZoom({ x: 0, y: 0, scale: 2 }, { x: 999, y: -999 }, VIEWPORT),
    ).toEqual({ x: 200, y: -400, scale: 2 });
  });
});
