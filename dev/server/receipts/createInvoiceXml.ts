import {
  CONSUMPTION_TAX_PERCENT,
  formatIssueTime,
  type SampleInvoice,
  splitTotal,
} from './sampleInvoice';

export interface SampleDocument extends SampleInvoice {
  /** Makes the document a credit note for that invoice. */
  creditedCufe?: string;
  /** Wraps the document in an AttachedDocument with this response: 02 accepts and 04 rejects. */
  responseCode?: '02' | '04';
  /** 1 is production and 2 is DIAN's test environment. */
  environmentCode?: '1' | '2';
  currency?: string;
}

const UBL_NAMESPACE = 'urn:oasis:names:specification:ubl:schema:xsd';

function createUblDocument(rootName: string, content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<${rootName} xmlns="${UBL_NAMESPACE}:${rootName}-2"
  xmlns:cac="${UBL_NAMESPACE}:CommonAggregateComponents-2"
  xmlns:cbc="${UBL_NAMESPACE}:CommonBasicComponents-2">${content}
</${rootName}>`;
}

function createParty(elementName: string, idNumber: string): string {
  return `<cac:${elementName}><cac:Party><cac:PartyTaxScheme>
    <cbc:CompanyID>${idNumber}</cbc:CompanyID>
  </cac:PartyTaxScheme></cac:Party></cac:${elementName}>`;
}

function createAttachment(xml: string): string {
  return `<cac:Attachment><cac:ExternalReference>
    <cbc:Description><![CDATA[${xml}]]></cbc:Description>
  </cac:ExternalReference></cac:Attachment>`;
}

function createSaleDocument(document: SampleDocument): string {
  const { creditedCufe, currency = 'COP', environmentCode = '1' } = document;
  const rootName = creditedCufe ? 'CreditNote' : 'Invoice';
  const quantityName = creditedCufe ? 'CreditedQuantity' : 'InvoicedQuantity';
  const { date, time } = formatIssueTime(document.issuedAt);
  const { subtotalCop, taxCop, tipCop } = splitTotal(document.totalCop);
  const drinksCop = Math.floor((subtotalCop * 3) / 5);

  function createAmount(elementName: string, amount: number): string {
    return `<cbc:${elementName} currencyID="${currency}">${amount}.00</cbc:${elementName}>`;
  }

  function createLine(description: string, quantity: number, totalCop: number): string {
    return `<cac:${rootName}Line>
    <cbc:${quantityName} unitCode="94">${quantity}.000000</cbc:${quantityName}>
    ${createAmount('LineExtensionAmount', totalCop)}
    <cac:Item><cbc:Description>${description}</cbc:Description></cac:Item>
  </cac:${rootName}Line>`;
  }

  const billingReference = `<cac:BillingReference><cac:InvoiceDocumentReference>
    <cbc:UUID>${creditedCufe}</cbc:UUID>
  </cac:InvoiceDocumentReference></cac:BillingReference>`;

  return createUblDocument(
    rootName,
    `
  <cbc:ProfileExecutionID>${environmentCode}</cbc:ProfileExecutionID>
  <cbc:ID>${document.invoiceNumber}</cbc:ID>
  <cbc:UUID>${document.cufe}</cbc:UUID>
  <cbc:IssueDate>${date}</cbc:IssueDate>
  <cbc:IssueTime>${time}</cbc:IssueTime>
  <cbc:${rootName}TypeCode>${creditedCufe ? '91' : '01'}</cbc:${rootName}TypeCode>
  <cbc:DocumentCurrencyCode>${currency}</cbc:DocumentCurrencyCode>
  ${creditedCufe ? billingReference : ''}
  ${createParty('AccountingSupplierParty', document.issuerTaxId)}
  ${createParty('AccountingCustomerParty', document.buyerId)}
  <cac:AllowanceCharge>
    <cbc:ChargeIndicator>true</cbc:ChargeIndicator>
    <cbc:AllowanceChargeReason>Propina voluntaria</cbc:AllowanceChargeReason>
    ${createAmount('Amount', tipCop)}
  </cac:AllowanceCharge>
  <cac:TaxTotal><cac:TaxSubtotal>
    ${createAmount('TaxAmount', taxCop)}
    <cac:TaxCategory>
      <cbc:Percent>${CONSUMPTION_TAX_PERCENT}.00</cbc:Percent>
      <cac:TaxScheme><cbc:ID>04</cbc:ID><cbc:Name>INC</cbc:Name></cac:TaxScheme>
    </cac:TaxCategory>
  </cac:TaxSubtotal></cac:TaxTotal>
  <cac:LegalMonetaryTotal>${createAmount('PayableAmount', document.totalCop)}</cac:LegalMonetaryTotal>
  ${createLine('Cóctel de lulo y viche', 2, drinksCop)}
  ${createLine('Marranitas para compartir', 1, subtotalCop - drinksCop)}`,
  );
}

/** Returns unsigned UBL 2.1 XML that has only the elements that the server reads. */
export function createInvoiceXml(document: SampleDocument): string {
  const saleXml = createSaleDocument(document);
  if (!document.responseCode) {
    return saleXml;
  }
  const responseXml = createUblDocument(
    'ApplicationResponse',
    `
  <cac:DocumentResponse>
    <cac:Response><cbc:ResponseCode>${document.responseCode}</cbc:ResponseCode></cac:Response>
    <cac:DocumentReference><cbc:UUID>${document.cufe}</cbc:UUID></cac:DocumentReference>
  </cac:DocumentResponse>`,
  );
  return createUblDocument(
    'AttachedDocument',
    `
  ${createAttachment(saleXml)}
  <cac:ParentDocumentLineReference><cac:DocumentReference>
  ${createAttachment(responseXml)}
  </cac:DocumentReference></cac:ParentDocumentLineReference>`,
  );
}
