import type * as en from '../en';
import type { Translation } from '../types';

export const receipts: Translation<typeof en.receipts> = {
  title: 'Facturas',
  receipt: 'Factura',
  emptyTitle: 'Aún no tienes facturas',
  emptyMessage:
    'Da tu cédula al pagar y escanea la factura en las siguientes 72 horas para ganar monedas.',
  scanFirst: 'Escanear mi primera factura',

  scan: 'Escanear factura',
  scanInstruction: 'Apunta al código QR de tu factura',
  cameraReason: 'Cocuyo usa la cámara para leer el código QR de tu factura. No guarda fotos.',
  checking: 'Revisando tu factura',
  offline: 'Necesitas conexión para reclamar. Tienes 72 horas desde la compra.',

  enterCufe: 'Escribir el CUFE',
  cufe: 'CUFE',
  characterCount: '%{number} de %{total} caracteres',
  cufeHint:
    'Es el código largo junto al QR; a veces dice CUDE. Puedes pegarlo, o pegar el enlace de la DIAN, desde el correo de la factura.',
  detailsTitle: 'Datos de la factura',
  detailsIntro: 'El sitio aún no nos envía esta factura. Copia estos datos tal como aparecen.',
  searchVenue: 'Nombre del sitio',
  changeVenue: 'Cambiar',
  issueDate: 'Fecha de la factura',
  buyerId: 'Documento del cliente',
  printedTotal: 'Total con impuestos y propina',
  claimCoins: 'Reclamar monedas',
  validation: {
    cufe: 'El CUFE tiene 96 caracteres: números y letras de la A a la F.',
    venue: 'Busca el sitio y elígelo.',
    issueDate: 'Elige la fecha. Las facturas más antiguas ya no se pueden reclamar.',
    buyerId: 'Escribe el documento del cliente tal como aparece.',
  },

  claimed: 'Reclamaste %{coins}',
  saved: 'Factura guardada',
  viewReceipt: 'Ver factura',
  claimAnother: 'Reclamar otra factura',
  claimFailed: 'No pudimos reclamar esta factura',
  reasons: {
    already_claimed: 'Ya fue reclamada',
    claim_window_closed: 'Se venció el plazo',
    future_invoice: 'La fecha aún no llega',
    issuer_not_in_network: 'No es un sitio Cocuyo',
    anonymous_buyer: 'La factura no tiene tu documento',
    buyer_mismatch: 'La factura está a otro nombre',
    wrong_buyer: 'La factura es de otra persona',
    unknown_invoice: 'El sitio no tiene registro de esta factura',
    credit_note: 'Es una nota crédito',
    test_invoice: 'Es una factura de prueba',
    foreign_currency_invoice: 'La factura no está en pesos',
    missing_cufe: 'No es el código de una factura',
    unsupported_document_type: 'No es una factura de venta',
  },
  advice: {
    ownReceipt: 'Ya la tienes guardada en tus facturas.',
    already_claimed:
      'Otra cuenta reclamó esta factura. Si es tuya, pídele al sitio que rechace ese reclamo. Luego tendrás 72 horas para escanearla.',
    claim_window_closed:
      'Una factura da monedas hasta 72 horas después de emitida. La próxima vez, escanéala antes de salir.',
  },

  datePattern: 'd MMM yyyy',
  pendingCoins: '%{coins} por confirmar',
  noCoins: 'Sin monedas',
  notConfirmed: 'Reclamo rechazado',
  coinExplanations: {
    spendable: 'Úsalas en cualquier sitio Cocuyo.',
    pending: 'Podrás usarlas cuando el sitio confirme esta factura.',
    claimRejected: '%{reason}. Sus monedas se descontaron. Si es un error, habla con el sitio.',
    invoiceRejected: 'Las monedas llegan cuando el sitio emita una factura válida.',
    belowMinimum: 'Ganas 1 moneda por cada $1.000.',
    credited: 'El sitio anuló esta factura con una nota crédito.',
    paidInApp: 'Pagaste esta cuenta con Cocuyo, así que ya estaba contada.',
  },
  taxStatuses: {
    accepted: 'Aceptada por la DIAN',
    received: 'Recibida',
    rejected: 'Rechazada por la DIAN',
    unknown: 'Sin estado DIAN',
  },
  taxExplanations: {
    accepted: 'La DIAN validó esta factura.',
    received: 'El sitio nos envió esta factura sin la respuesta de la DIAN.',
    rejected: 'La DIAN no validó esta factura. Pídele al sitio que la emita de nuevo.',
    unknown: 'Verás su estado, productos e impuestos cuando el sitio nos envíe la factura.',
  },
  subtotal: 'Subtotal',
  discount: 'Descuento',
  tax: 'Impuesto',
  tip: 'Propina',
  otherCharges: 'Otros cargos',
  creditNotes: 'Anulado con nota crédito',
  invoiceNumber: 'Número de factura',
  issuerTaxId: 'NIT del sitio',
  openOfficial: 'Ver el documento oficial',

  apiErrors: {
    missing_cufe: 'Escanea el QR que aparece junto al CUFE de una factura electrónica.',
    invalid_cufe:
      'El CUFE tiene 96 caracteres: números y letras de la A a la F. Revísalo en la factura.',
    conflicting_cufe: 'Este código trae dos CUFE distintos. Escribe el que aparece en la factura.',
    unsupported_document_type:
      'Este documento no da monedas. Pídele al sitio tu factura electrónica.',
    credit_note: 'Una nota crédito no da monedas. Escanea la factura.',
    test_invoice: 'Viene del ambiente de pruebas de la DIAN. Pídele al sitio una factura real.',
    foreign_currency_invoice:
      'Solo dan monedas las facturas en pesos. Pídele al sitio una en pesos.',
    already_claimed: 'Ya fue reclamada',
    claim_window_closed: 'Se venció el plazo',
    future_invoice: 'Esta factura tiene una fecha futura. Pídele al sitio que la revise.',
    issuer_not_in_network: 'Esta factura no es de un sitio de la red. Encuéntralos en Explorar.',
    anonymous_buyer: 'Salió a nombre de "Consumidor final". Da tu cédula cuando pagues.',
    buyer_mismatch: 'El documento del cliente no es el tuyo. Revisa tu documento en tu perfil.',
    invoice_details_required: 'Escribe los datos que faltan tal como aparecen en la factura.',
    claim_total_too_large:
      'El total supera $100.000.000. Pídele al sitio que nos envíe la factura.',
    claim_rejected_by_venue: 'El sitio indicó que esta factura no es tuya. Habla con el sitio.',
  },
};
