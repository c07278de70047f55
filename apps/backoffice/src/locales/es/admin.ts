import type * as en from '../en';

export const venues: typeof en.venues = {
  description:
    'Abre un sitio para usar las páginas de su gerente, cambiar su contrato o registrar un giro.',
  search: 'Busca por nombre, ciudad o NIT',
  statuses: { active: 'Activo', suspended: 'Suspendido' },
  new: 'Nuevo sitio',
  create: 'Crear sitio',
  created: 'Sitio creado. Ahora nombra a su gerente.',
  emptyTitle: 'La red no tiene sitios',
  empty: 'Elige Nuevo sitio para abrir el primero.',
  noMatchTitle: 'Ningún sitio coincide',
  noMatch: 'Prueba con menos palabras o con el NIT completo.',
};

export const contract: typeof en.contract = {
  description:
    'Una comisión nueva aplica a lo que se liquide desde ahora, incluidos los eventos que no han terminado. Los extractos pasados no cambian.',
  taxIdHint: 'Con o sin dígito de verificación',
  commission: 'Comisión',
  suspension: 'Suspensión',
  suspensionEffect:
    'Un sitio suspendido no aparece en la app ni recibe compras, pagos o reservas. Las boletas ya vendidas siguen sirviendo, salvo que se cancele su evento.',
  suspend: 'Suspender sitio',
  suspendTitle: '¿Suspender %{name}?',
  suspended: 'Sitio suspendido',
  suspendedNotice:
    'Este sitio está suspendido: los clientes no pueden encontrarlo, comprar ni pagar.',
  reactivate: 'Reactivar sitio',
  reactivated: 'Sitio reactivado',
};

export const users: typeof en.users = {
  description: 'Consulta el saldo y los movimientos de un usuario, o corrige su documento.',
  search: 'Buscar',
  searchLabel: 'Correo, celular o documento',
  searchHint: 'Escribe completo el correo, el celular o el número de documento.',
  emptyTitle: 'Busca un usuario',
  noMatchTitle: 'Ningún usuario coincide',
  id: 'Documento',
  phone: 'Celular',
  verifiedEmail: 'Correo verificado',
  unverifiedEmail: 'Correo sin verificar',
  joined: 'Se registró el %{time}',
  vouchers: 'Bonos',
  pendingCoins: 'Incluye %{amount} por confirmar',
  correctId: 'Corregir documento',
  correctIdHint:
    'Revisa primero el documento de la persona: las facturas con este número le darán monedas.',
  idType: 'Tipo de documento',
  idNumber: 'Número de documento',
  idTypes: { CC: 'Cédula de ciudadanía', CE: 'Cédula de extranjería', PP: 'Pasaporte', NIT: 'NIT' },
};

export const ledger: typeof en.ledger = {
  title: 'Movimientos',
  entry: 'Movimiento y referencia',
  account: 'Cuenta',
  emptyTitle: 'No hay movimientos',
  empty: 'Este usuario aún no ha recargado ni pagado.',
  accounts: {
    balance: 'Saldo',
    coins: 'Monedas',
    pending_coins: 'Monedas por confirmar',
    cover_credit: 'Consumible',
    voucher: 'Bono',
    card: 'Tarjeta',
  },
  types: {
    topup: 'Recarga',
    pay: 'Pago',
    earn: 'Monedas ganadas',
    spend: 'Monedas usadas',
    claim: 'Monedas de factura',
    refund: 'Reembolso',
    gift_out: 'Regalo enviado',
    gift_in: 'Regalo recibido',
    credit_grant: 'Consumible activado',
    credit_lapse: 'Consumible vencido',
    voucher_load: 'Bono comprado',
    stamp_reward: 'Premio por sellos',
    reversal: 'Reverso',
  },
};

export const liabilities: typeof en.liabilities = {
  description: 'El valor que los clientes tienen y que la red paga a los sitios cuando se gasta.',
  calculatedAt: 'Se actualiza cada 15 minutos. Último cálculo: %{time}',
  total: 'A cargo de la red',
  erasedAccounts: 'Incluye %{amount} de cuentas eliminadas',
  balances: 'Saldos',
  purchasedVouchers: 'Bonos comprados',
  includesGifts: 'Incluye regalos sin aceptar',
  venueFunded: 'A cargo de los sitios',
  venueFundedHint: 'Los clientes también tienen esto, pero no hace parte del total.',
  rewardVouchers: 'Premios por sellos',
};

export const refunds: typeof en.refunds = {
  description:
    'Dinero que aún se les debe a los clientes. Cada reembolso se reintenta automáticamente.',
  cards: 'A tarjetas',
  cardsHint: 'Cobros aprobados por una compra que no se pudo entregar.',
  cardsEmpty: 'La pasarela de pagos no ha rechazado ningún reembolso.',
  tickets: 'Por eventos cancelados',
  ticketsHint: 'Boletas cuyo valor no ha vuelto a quien las compró.',
  ticketsEmpty: 'No ha fallado ningún reembolso de un evento cancelado.',
  emptyTitle: 'Nada por resolver',
  lastError: 'Último error',
  reference: 'Referencia en la pasarela: %{id}',
  openPurchaser: 'Ver comprador',
  retried: 'Estamos reintentando el reembolso',
};

export const auditLog: typeof en.auditLog = {
  description: 'Quién hizo qué con el dinero o los accesos.',
  action: 'Acción',
  actor: 'Responsable',
  emptyTitle: 'Aún no hay actividad',
  empty: 'Aquí aparecen los cambios en precios, pagos y equipo.',
  actions: {
    admin_created: 'Administrador creado',
    card_refund_retried: 'Reembolso a tarjeta reintentado',
    commission_changed: 'Comisión modificada',
    event_cancelled: 'Evento cancelado',
    event_duplicated: 'Evento duplicado',
    event_rescheduled: 'Evento reprogramado',
    id_number_corrected: 'Documento corregido',
    invoices_uploaded: 'Facturas subidas',
    manager_added: 'Gerente nombrado',
    manager_removed: 'Gerente retirado',
    payment_verified: 'Pago verificado',
    payment_voided: 'Pago anulado',
    payout_recorded: 'Giro registrado',
    payout_reversed: 'Giro reversado',
    receipt_claim_confirmed: 'Reclamo confirmado',
    receipt_claim_rejected: 'Reclamo rechazado',
    staff_added: 'Personal agregado',
    staff_removed: 'Personal retirado',
    stamp_card_changed: 'Tarjeta de sellos modificada',
    tax_id_changed: 'NIT modificado',
    ticket_type_created: 'Tipo de boleta creado',
    ticket_type_updated: 'Tipo de boleta modificado',
    venue_api_key_created: 'Llave de API creada',
    venue_api_key_revoked: 'Llave de API revocada',
    venue_created: 'Sitio creado',
    venue_reactivated: 'Sitio reactivado',
    venue_suspended: 'Sitio suspendido',
    ticket_admitted_manually: 'Ingreso con documento',
    admission_reversed: 'Ingreso reversado',
    voucher_redeemed: 'Bono redimido',
  },
};
