import { getArtwork } from '@/utils/artwork';
import { BUILT_IN_TYPES, OTHER_TYPE } from '@/utils/builtInTypes';

const type = BUILT_IN_TYPES.find(({ id }) => id === 'electric-guitar');

it.each([
  ['Surf Green', '#86BFA8'],
  ['Cherry Sunburst', '#C9822F'],
  ['BLACK', '#2E2B2A'],
])('tints the finish %s as %s', (color, expected) => {
  expect(getArtwork({ type, model: 'Jaguar', color }).tint).toBe(expected);
});

it('uses the tint of the type for an unknown finish', () => {
  expect(getArtwork({ type, model: 'Jaguar', color: 'Paisley' }).tint).toBe(
    '#B5342E',
  );
});

it('draws a single-cutaway model with that body', () => {
  const artwork = getArtwork({ type, model: 'Les Paul Standard', color: null });

  expect(artwork.illustration).toBe('electric-guitar-single-cut');
});

it('draws a road case for a type with no illustration', () => {
  const artwork = getArtwork({ type: OTHER_TYPE, model: 'Stand', color: null });

  expect(artwork.illustration).toBe('road-case');
});
