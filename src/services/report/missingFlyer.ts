import { RecordNotFoundError } from '@/types/errors';
import type { ShareOutcome } from '@/types/files';
import type { MissingFlyer } from '@/types/report';
import { listUserTexts } from '@/utils/report/reportTexts';

import type { AppServices } from '../appServices';
import { getRecord } from '../database/recordQueries';
import { shareNewFile } from '../files/shareNewFile';
import { loadStoredPhotoCheck } from '../files/storedPhotos';
import { getInstrumentSummary } from '../repositories/instrumentSummaries';
import { listPhotosByInstrument } from '../repositories/photos';

import { drawFlyer } from './drawFlyer';
import { findUnprintableCharacters } from './pdf/pdfFonts';
import { createPdfWriter } from './pdf/pdfWriter';

/** Throws `RecordNotFoundError` when the report or its instrument was deleted. */
export const loadMissingFlyer = async (
  { recordStore, fileStorage }: AppServices,
  missingReportId: string,
): Promise<MissingFlyer> => {
  const report = await getRecord(
    recordStore,
    'missing_report',
    missingReportId,
  );
  if (report === null) {
    throw new RecordNotFoundError('missing_report', missingReportId);
  }
  const { instrumentId } = report;
  const instrument = await getInstrumentSummary(recordStore, instrumentId);
  if (instrument === null) {
    throw new RecordNotFoundError('instrument', instrumentId);
  }
  const photos = await listPhotosByInstrument(recordStore, [instrumentId]);

  return {
    report,
    instrument,
    mediaKeys: (photos.get(instrumentId) ?? [])
      .map(photo => photo.mediaKey)
      .filter(await loadStoredPhotoCheck(fileStorage)),
    unprintableCharacters: await findUnprintableCharacters(fileStorage, [
      ...listUserTexts(instrument),
      report.lastSeenLocation,
      report.policeReference,
      report.distinguishingMarks,
      report.contact,
    ]),
  };
};

export const shareMissingFlyer = async (
  services: AppServices,
  flyer: MissingFlyer,
): Promise<ShareOutcome> => {
  const { report, instrument } = flyer;
  const pdf = await createPdfWriter(services, {
    title: `Reported ${report.kind}: ${instrument.name}`,
  });
  await drawFlyer(pdf, flyer);
  return shareNewFile(services, {
    fileName: `${report.kind}-gear-${report.date}.pdf`,
    mimeType: 'application/pdf',
    writeFile: pdf.saveToFile,
  });
};
