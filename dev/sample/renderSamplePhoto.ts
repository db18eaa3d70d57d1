import { illustrationSources } from '@/assets/illustrations/illustrationSources';
import type { FileStorage } from '@/types/files';
import type { Artwork } from '@/types/illustrations';

import {
  createCanvasContext,
  writeCanvasAsJpeg,
} from '../preview/canvasImages';

const EDGE_PIXELS = 1000;
const BACKDROP_COLOR = '#241E1A';
const VIEW_BOX = { width: 240, height: 300 };

/** Square regions, in the units of the illustration's viewBox. */
const FRAMES = {
  full: { x: -58, y: -36, size: 360 },
  body: { x: 0, y: 130, size: 170 },
  headstock: { x: 115, y: 0, size: 120 },
};

export type Framing = keyof typeof FRAMES;

const loadIllustration = async ({ illustration, tint }: Artwork) => {
  const svg = illustrationSources[illustration].replaceAll(
    'currentColor',
    tint,
  );
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return image;
};

const drawBackdrop = (context: CanvasRenderingContext2D, tint: string) => {
  const center = EDGE_PIXELS / 2;
  const gradient = context.createRadialGradient(
    center,
    center,
    0,
    center,
    center,
    EDGE_PIXELS * 0.7,
  );
  gradient.addColorStop(0, `${tint}66`);
  gradient.addColorStop(1, `${tint}00`);

  for (const fillStyle of [BACKDROP_COLOR, gradient]) {
    context.fillStyle = fillStyle;
    context.fillRect(0, 0, EDGE_PIXELS, EDGE_PIXELS);
  }
};

/** Returns the path of a temporary JPEG that shows `artwork`. */
export const renderSamplePhoto = async (
  fileStorage: FileStorage,
  artwork: Artwork,
  framing: Framing,
): Promise<string> => {
  const { x, y, size } = FRAMES[framing];
  const image = await loadIllustration(artwork);
  const context = createCanvasContext(EDGE_PIXELS, EDGE_PIXELS);

  drawBackdrop(context, artwork.tint);
  context.scale(EDGE_PIXELS / size, EDGE_PIXELS / size);
  context.drawImage(image, -x, -y, VIEW_BOX.width, VIEW_BOX.height);
  return writeCanvasAsJpeg(fileStorage, context.canvas);
};
