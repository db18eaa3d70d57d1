import type { Box, PdfPage } from './pdf/pdfPage';
import type { PdfWriter } from './pdf/pdfWriter';

const MAX_PHOTO_COUNT = 5;
const GAP = 6;
const PIXELS_PER_POINT = 3;

const splitIntoColumns = (box: Box, count: number): Box[] => {
  const width = (box.width - (count - 1) * GAP) / count;
  return Array.from({ length: count }, (_, index) => ({
    ...box,
    x: box.x + index * (width + GAP),
    width,
  }));
};

/** Two photos share a row. With more, the cover takes half and the others fill two rows. */
const layoutPhotoBoxes = (area: Box, photoCount: number): Box[] => {
  if (photoCount <= 2) {
    return splitIntoColumns(area, photoCount);
  }
  const width = (area.width - GAP) / 2;
  const height = (area.height - GAP) / 2;
  const topRow = { x: area.x + width + GAP, y: area.y, width, height };
  const bottomRow = { ...topRow, y: area.y + height + GAP };
  const topCount = Math.floor(photoCount / 2);
  return [
    { ...area, width },
    ...splitIntoColumns(topRow, topCount),
    ...splitIntoColumns(bottomRow, photoCount - 1 - topCount),
  ];
};

/** Fills `area` with the first photos of `mediaKeys`, uncropped. */
export const drawFlyerPhotos = async (
  pdf: PdfWriter,
  page: PdfPage,
  mediaKeys: string[],
  area: Box,
): Promise<void> => {
  const boxes = layoutPhotoBoxes(
    area,
    Math.min(mediaKeys.length, MAX_PHOTO_COUNT),
  );
  for (const [index, mediaKey] of mediaKeys.entries()) {
    const box = boxes[index];
    if (box === undefined) {
      return;
    }
    const edgePixels = Math.round(
      Math.max(box.width, box.height) * PIXELS_PER_POINT,
    );
    const image = await pdf.embedPhoto(mediaKey, edgePixels);
    if (image !== null) {
      page.fillBox(box, 'background');
      page.drawImage(image, box);
    }
  }
};
