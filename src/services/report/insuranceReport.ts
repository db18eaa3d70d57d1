import type { FileStorage, ShareOutcome } from '@/types/files';
import type { InstrumentSummary } from '@/types/instruments';
import type {
  InsuranceReport,
  ReportReview,
  ReportScope,
} from '@/types/report';
import type { SqlReader } from '@/types/sql';
import { SORT_BY_NAME } from '@/utils/instruments';
import { isTableReport, listEmptyFields } from '@/utils/report/reportItems';
import { listUserTexts } from '@/utils/report/reportTexts';

import type { AppServices } from '../appServices';
import {
  forEachChunk,
  reportProgress,
  scaleProgress,
  type Progress,
} from '../chunkedWork';
import { shareNewFile } from '../files/shareNewFile';
import { loadStoredPhotoCheck } from '../files/storedPhotos';
import { searchInstrumentIds } from '../repositories/instrumentSearch';
import { listInstrumentSummaries } from '../repositories/instrumentSummaries';

import { drawItemTable } from './drawItemTable';
import { drawPhotoEntries } from './drawPhotoEntries';
import { findUnprintableCharacters } from './pdf/pdfFonts';
import { createPdfWriter } from './pdf/pdfWriter';
import { drawFooters, REPORT_TITLE } from './reportFrame';

const listReportItems = async (
  reader: SqlReader,
  { filter, instrumentIds }: ReportScope,
): Promise<InstrumentSummary[]> => {
  const matchingIds = await searchInstrumentIds(reader, {
    filter,
    sort: SORT_BY_NAME,
  });
  const selectedIds = new Set(instrumentIds ?? matchingIds);
  const items: InstrumentSummary[] = [];
  const loadChunk = async (ids: string[]) => {
    items.push(...(await listInstrumentSummaries(reader, ids)));
  };
  await forEachChunk(
    matchingIds.filter(id => selectedIds.has(id)),
    loadChunk,
    {},
  );
  return items;
};

/** Loads the items of a report, and what the user should know before making it. */
export const reviewReport = async (
  reader: SqlReader,
  fileStorage: FileStorage,
  scope: ReportScope,
): Promise<ReportReview> => {
  const items = await listReportItems(reader, scope);
  const isStored = await loadStoredPhotoCheck(fileStorage);
  return {
    items,
    scopeText: scope.text,
    incompleteItems: items
      .map(item => ({ item, emptyFields: listEmptyFields(item) }))
      .filter(({ emptyFields }) => emptyFields.length > 0),
    missingPhotoCount: items.filter(
      ({ coverMediaKey }) => coverMediaKey !== null && !isStored(coverMediaKey),
    ).length,
    unprintableCharacters: await findUnprintableCharacters(fileStorage, [
      ...items.flatMap(listUserTexts),
      scope.text,
    ]),
  };
};

export const shareInsuranceReport = async (
  services: AppServices,
  report: InsuranceReport,
  progress: Progress,
): Promise<ShareOutcome> => {
  // Lets the progress bar render before the libraries load, which blocks the thread.
  await reportProgress(progress, 0);
  const isTable = isTableReport(report.items);
  const pdf = await createPdfWriter(services, {
    title: REPORT_TITLE,
    isLandscape: isTable,
  });
  const drawItems = isTable ? drawItemTable : drawPhotoEntries;
  await drawItems(pdf, report, scaleProgress(progress, 0.05, 0.95));
  drawFooters(pdf);

  return shareNewFile(services, {
    fileName: `insurance-report-${pdf.today}.pdf`,
    mimeType: 'application/pdf',
    writeFile: async path => {
      await pdf.saveToFile(path);
      await reportProgress(progress, 1);
    },
  });
};
