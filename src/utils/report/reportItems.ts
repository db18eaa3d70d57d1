import type { Facet } from '@/types/collection';
import type { InstrumentFilter, InstrumentSummary } from '@/types/instruments';
import type { ReportField } from '@/types/report';

import { describeFacet } from '../collection/facets';
import { getInstrumentValueCents } from '../gain';
import { joinWithDots } from '../text';

/** A larger report is a table without photos, which keeps the file small enough to email. */
export const MAX_PHOTO_REPORT_ITEM_COUNT = 300;

const REPORT_FIELDS: ReportField[] = ['serial', 'photo', 'value'];

export const isTableReport = (items: InstrumentSummary[]): boolean =>
  items.length > MAX_PHOTO_REPORT_ITEM_COUNT;

export const listEmptyFields = (item: InstrumentSummary): ReportField[] => {
  const isEmpty = {
    serial: !item.serial,
    photo: item.coverMediaKey === null,
    value: getInstrumentValueCents(item) === null,
  };
  return REPORT_FIELDS.filter(field => isEmpty[field]);
};

export const sumValueCents = (items: InstrumentSummary[]): number =>
  items.reduce((sum, item) => sum + (getInstrumentValueCents(item) ?? 0), 0);

export const sumPriceCents = (items: InstrumentSummary[]): number =>
  items.reduce((sum, item) => sum + (item.purchasePriceCents ?? 0), 0);

export const describeScope = (
  facets: Facet[],
  filter: InstrumentFilter,
): string => {
  const conditions = facets.map(facet => {
    const names = describeFacet(facet, filter);
    return names && `${facet.title}: ${names}`;
  });
  return joinWithDots(conditions) || 'All owned items';
};
