import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseTypedAmount } from '@cocuyo/core';
import QRCode from 'qrcode';
import accounts from '../../accounts.json';
import { STAFF_VENUE_NAME } from '../seed/catalog';
import { createGuestInvoice } from '../seed/seedReceipts';
import { createInvoiceXml } from './createInvoiceXml';
import { createInvoiceQr, generateCufe } from './sampleInvoice';

const [totalText = '118000'] = process.argv.slice(2);
const totalCop = parseTypedAmount(totalText);
if (totalCop === null) {
  console.error(`The total must be whole pesos, received "${totalText}"`);
  process.exit(1);
}

const invoice = createGuestInvoice(STAFF_VENUE_NAME, {
  cufe: generateCufe(),
  issuedAt: new Date(),
  totalCop,
});
const qrText = createInvoiceQr(invoice);

const outputDirectory = await mkdtemp(join(tmpdir(), 'cocuyo-receipt-'));
const xmlPath = join(outputDirectory, `${invoice.invoiceNumber}.xml`);
await writeFile(xmlPath, createInvoiceXml({ ...invoice, responseCode: '02' }));

console.log(
  await QRCode.toString(qrText, { type: 'terminal', small: true, errorCorrectionLevel: 'L' }),
);
console.log(`${qrText}\n`);
console.log(`Scan this receipt from ${STAFF_VENUE_NAME} as ${accounts.guest.email}.`);
console.log(`To confirm its coins, upload ${xmlPath} as ${accounts.manager.email}.`);
