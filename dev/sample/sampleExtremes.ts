import { addDays } from 'date-fns/addDays';

import type { AppServices } from '@/services/appServices';
import { createRecord, saveRecord } from '@/services/database/recordWrites';
import { createInstruments } from '@/services/repositories/instruments';
import { ensureLabel } from '@/services/repositories/labels';
import { appendSongs } from '@/services/repositories/songWrites';
import { createWishlist } from '@/services/repositories/wishlists';
import { toCalendarDate } from '@/utils/dates';

const BRAND_NAME = 'Abernathy & Featherstonehaugh Guitarworks';
const MODEL = 'Custom Shop Masterbuilt 1959 Reissue Murphy Ultra Heavy Aged';
const INSTRUMENT_ID = 'masterbuilt';
const SHOW_ID = 'benefit';

/** Long names and seven-digit amounts, for checking layouts. */
export const loadSampleExtremes = ({
  recordStore,
}: AppServices): Promise<void> =>
  recordStore.write(async transaction => {
    const createdAt = transaction.now;

    await createInstruments(transaction, [
      {
        id: INSTRUMENT_ID,
        typeId: 'hollow-body-guitar',
        brandName: BRAND_NAME,
        model: MODEL,
        year: 1959,
        serial: 'CS-MB-1959-000123456789-UHA',
        color: 'Washed Cherry Sunburst over Pelham Blue',
        locationName: 'Climate-controlled vault, second floor',
        purchasePriceCents: 123_456_789,
        purchaseDate: '2020-09-30',
        estimatedValueCents: 987_654_321,
        rating: 5,
        favorite: true,
        tagNames: ['Played on the first three albums', 'Insured'],
      },
    ]);
    await createRecord(transaction, 'wishlist_item', {
      wishlistId: await createWishlist(
        transaction,
        'If the record goes platinum',
      ),
      typeId: 'electric-guitar',
      brandId: await ensureLabel(transaction, 'brand', BRAND_NAME),
      model: MODEL,
      targetPriceCents: 123_456_789,
      priority: 2,
      notes: '',
      boughtInstrumentId: null,
      createdAt,
    });
    await saveRecord(transaction, 'show', {
      id: SHOW_ID,
      title: 'Twenty-fifth anniversary benefit concert with special guests',
      venue: 'The Royal Metropolitan Philharmonic Concert Hall',
      date: toCalendarDate(addDays(createdAt, 1)),
      time: '22:30',
      status: 'planned',
      notes: '',
      createdAt,
    });
    await appendSongs(transaction, SHOW_ID, [
      {
        songTitle: 'The Ballad of the Lighthouse Keeper’s Daughter (Reprise)',
        instrumentId: INSTRUMENT_ID,
        tuningId: 'guitar-6-dadgad',
        capo: 12,
        ampSettings: [{ key: 'Master presence', value: 'Two o’clock' }],
        effects: [
          {
            name: 'Polyphonic Octave Generator',
            settings: 'Dry 10, sub octave 4, octave up 7, slow attack',
          },
        ],
      },
    ]);
  });
