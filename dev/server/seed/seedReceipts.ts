import { createHash } from 'node:crypto';
import { addBusinessDates, getBusinessDate, parseBogotaDateTime } from '@cocuyo/core';
import { taxIdSchema } from '@cocuyo/core/schemas';
import { uploadInvoices } from '@cocuyo/server/modules/invoices/uploadInvoices';
import { claimReceipt } from '@cocuyo/server/modules/receipts/claimReceipt';
import { receipts } from '@cocuyo/server/modules/receipts/tables';
import { eq } from 'drizzle-orm';
import { createInvoiceXml, type SampleDocument } from '../receipts/createInvoiceXml';
import { createInvoiceQr, type SampleInvoice } from '../receipts/sampleInvoice';
import { CATALOG_VENUES, STAFF_VENUE_NAME } from './catalog';
import { createSeedRequest, type SeedContext } from './seedContext';
import { getVenueId } from './seedIds';
import { LOGIN_PROFILES } from './seedUsers';

interface SeedReceipt {
  venueName: string;
  totalCop: number;
  nightsAgo: number;
  time: string;
  /** Absent while the venue has not uploaded the invoice. */
  upload?: Pick<SampleDocument, 'responseCode'>;
}

const SEED_RECEIPTS: SeedReceipt[] = [
  { venueName: STAFF_VENUE_NAME, totalCop: 94_400, nightsAgo: 1, time: '23:42' },
  {
    venueName: 'Brasa y Cubio',
    totalCop: 177_000,
    nightsAgo: 1,
    time: '20:15',
    upload: { responseCode: '02' },
  },
  { venueName: 'Mango Biche Club', totalCop: 129_800, nightsAgo: 2, time: '23:08', upload: {} },
];

/** Returns an invoice of a catalog venue to the guest login. */
export function createGuestInvoice(
  venueName: string,
  sale: Pick<SampleInvoice, 'cufe' | 'issuedAt' | 'totalCop'>,
): SampleInvoice {
  const venue = CATALOG_VENUES.find(({ name }) => name === venueName);
  return {
    ...sale,
    invoiceNumber: `FE${parseInt(sale.cufe.slice(0, 4), 16)}`,
    issuerTaxId: taxIdSchema.parse(venue?.taxId),
    buyerId: LOGIN_PROFILES.guest.idNumber,
  };
}

async function seedReceipt(
  { dependencies, logins }: SeedContext,
  { venueName, totalCop, nightsAgo, time, upload }: SeedReceipt,
): Promise<void> {
  const cufe = createHash('sha384').update(`receipt:${venueName}`).digest('hex');
  if ((await dependencies.database.$count(receipts, eq(receipts.cufe, cufe))) > 0) {
    return;
  }
  const date = addBusinessDates(getBusinessDate(dependencies.clock.getNow()), -nightsAgo);
  const issuedAt = parseBogotaDateTime(date, time);
  const invoice = createGuestInvoice(venueName, { cufe, issuedAt, totalCop });

  const request = createSeedRequest(logins.guest, cufe, { raw: createInvoiceQr(invoice) });
  await claimReceipt(dependencies, request);
  if (upload) {
    const content = Buffer.from(createInvoiceXml({ ...invoice, ...upload }));
    await uploadInvoices(dependencies, {
      venueId: getVenueId(venueName),
      uploaderId: logins.admin.id,
      files: [{ fileName: `${invoice.invoiceNumber}.xml`, content }],
    });
  }
}

export async function seedReceipts(context: SeedContext): Promise<void> {
  for (const receipt of SEED_RECEIPTS) {
    await seedReceipt(context, receipt);
  }
}
