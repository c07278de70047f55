import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { type VenueInvoiceRow, venueInvoices } from './tables';

export async function findInvoice(
  executor: Executor,
  cufe: string,
): Promise<VenueInvoiceRow | undefined> {
  const [invoice] = await executor.select().from(venueInvoices).where(eq(venueInvoices.cufe, cufe));
  return invoice;
}
