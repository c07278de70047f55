import type * as en from '../en';

export const sales: typeof en.sales = {
  description:
    'Una noche va de 06:00 a 06:00, hora de Bogotá. Las boletas cuentan en la noche de su evento; el consumible y los premios por sellos no son ventas.',
  ticketCount: 'Boletas vendidas',
  emptyTitle: 'No hay ventas en este periodo',
  empty: 'Elige otro periodo o publica un evento para empezar a vender.',
};

export const payments: typeof en.payments = {
  description:
    'Lo que los clientes pagaron en el sitio con la app y los bonos que redimió el personal.',
  time: 'Hora',
  tenders: 'Pagado con',
  kinds: { bill: 'Cuenta', typed_amount: 'Valor digitado', voucher_redemption: 'Bono redimido' },
  statuses: { paid: 'Pagado', voided: 'Anulado' },
  void: 'Anular',
  voidTitle: '¿Anular este pago de %{amount}?',
  voidMessage:
    '%{name} recupera todo lo que pagó y pierde las monedas y el sello que ganó con este pago. No se puede deshacer.',
  voided: 'Pago anulado',
  emptyTitle: 'No hay pagos en esta noche',
  empty: 'Elige otra noche para ver sus pagos.',
};

export const settlement: typeof en.settlement = {
  description: 'Lo que Cocuyo le debe al sitio y lo que ya le giró.',
  owed: 'Por girar',
  owedCaption: 'Después de comisión y giros',
  upcoming: 'Preventa de boletas',
  upcomingCaption: 'Se liquida, menos la comisión, al terminar cada evento',
  commissionCaption: 'Sobre boletas, pagos y bonos',
  statement: 'Extracto',
  statementDescription:
    'Las boletas se liquidan al terminar su evento; los pagos, de inmediato; y los bonos comprados, al gastarse. El sitio asume el consumible, los premios por sellos y las monedas de sus facturas.',
  change: 'Movimiento del periodo',
  download: 'Descargar CSV',
  emptyTitle: 'No hay movimientos en este periodo',
  empty: 'Elige otro periodo para ver sus noches.',
};

export const payouts: typeof en.payouts = {
  title: 'Giros',
  reference: 'Referencia bancaria',
  paidStatus: 'Girado',
  reversedStatus: 'Reversado',
  record: 'Registrar giro',
  recordHint:
    'A %{venue} se le deben %{amount}. Registra la transferencia después de hacerla en el banco; esto no mueve dinero.',
  recorded: 'Giro registrado',
  reverse: 'Reversar',
  reverseTitle: '¿Reversar este giro?',
  reverseMessage:
    'Al sitio se le volverán a deber estos %{amount}. Hazlo si el registro está mal o el banco devolvió la transferencia.',
  reversed: 'Giro reversado',
  emptyTitle: 'Aún no hay giros',
  empty: 'Aquí aparecen las transferencias de Cocuyo al sitio.',
};
