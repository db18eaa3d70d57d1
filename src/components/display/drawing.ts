import { Children, cloneElement, isValidElement, type ReactNode } from 'react';

import { parse } from 'react-native-svg';

import { illustrationSources } from '@/assets/illustrations/illustrationSources';
import type { Artwork, IllustrationName } from '@/types/illustrations';

const PAINT_PROPS = ['fill', 'stroke', 'stopColor', 'clipPath'] as const;

type ShapeProps = Partial<
  Record<'id' | (typeof PAINT_PROPS)[number], string>
> & { children?: ReactNode };

const parsedDrawings = new Map<IllustrationName, ReactNode>();

const getParsedDrawing = (name: IllustrationName): ReactNode => {
  if (!parsedDrawings.has(name)) {
    parsedDrawings.set(name, parse(illustrationSources[name])?.children);
  }
  return parsedDrawings.get(name);
};

const cloneShapes = (
  shapes: ReactNode,
  tint: string,
  idPrefix: string,
): ReactNode =>
  Children.map(shapes, shape => {
    if (!isValidElement<ShapeProps>(shape)) {
      return null;
    }
    const { id, children } = shape.props;
    const overrides: ShapeProps = id ? { id: idPrefix + id } : {};
    for (const propName of PAINT_PROPS) {
      const paint = shape.props[propName];
      if (paint) {
        overrides[propName] = paint
          .replace('currentColor', tint)
          .replace('url(#', `url(#${idPrefix}`);
      }
    }
    return cloneElement(
      shape,
      overrides,
      cloneShapes(children, tint, idPrefix),
    );
  });

/** Returns the drawing's SVG elements, with `tint` applied and `idPrefix` on every id and reference. */
export const createDrawing = (
  { illustration, tint }: Artwork,
  idPrefix: string,
): ReactNode => cloneShapes(getParsedDrawing(illustration), tint, idPrefix);
