import { View } from 'react-native';

import { render, screen } from '@testing-library/react-native';

import { illustrationSources } from '@/assets/illustrations/illustrationSources';
import { Illustration } from '@/components/display/Illustration';

const listNativeProps = () =>
  screen.root
    .findAll(node => typeof node.type === 'string')
    .map(node => node.props);

const listDefinedIds = () =>
  listNativeProps().flatMap(props => props.name ?? []);

const listReferencedIds = () =>
  listNativeProps()
    .flatMap(props => [
      props.fill?.brushRef,
      props.stroke?.brushRef,
      props.clipPath,
    ])
    .filter(Boolean);

it.each(Object.keys(illustrationSources))(
  'defines exactly the gradients and clip paths that %s references',
  illustration => {
    render(<Illustration artwork={{ illustration, tint: '#B3302B' }} />);

    expect(new Set(listReferencedIds())).toEqual(new Set(listDefinedIds()));
  },
);

it('gives two instances of a drawing distinct ids', () => {
  const artwork = { illustration: 'keys', tint: '#B3302B' };
  render(
    <View>
      <Illustration artwork={artwork} />
      <Illustration artwork={artwork} />
    </View>,
  );

  expect(new Set(listDefinedIds()).size).toBe(8);
});
