import type { CreateTicketTypeRequest } from '@cocuyo/core';

const RETURNABLE = { returnable: true, returnDeadlineHours: 24 };
const NOT_RETURNABLE = { returnable: false, returnDeadlineHours: 24 };

export const TICKET_TYPE_SETS = {
  salsa: [
    { name: 'General', priceCop: 40_000, creditCop: 30_000, capacity: 220, ...RETURNABLE },
    { name: 'Mesa de pista', priceCop: 90_000, creditCop: 70_000, capacity: 40, ...RETURNABLE },
  ],
  reggaeton: [
    { name: 'General', priceCop: 50_000, creditCop: 20_000, capacity: 400, ...RETURNABLE },
    { name: 'Palco', priceCop: 150_000, creditCop: 120_000, capacity: 48, ...NOT_RETURNABLE },
  ],
  techno: [
    { name: 'Preventa', priceCop: 45_000, creditCop: 0, capacity: 80, ...NOT_RETURNABLE },
    { name: 'General', priceCop: 70_000, creditCop: 15_000, capacity: 350, ...RETURNABLE },
  ],
  rooftop: [{ name: 'Terraza', priceCop: 60_000, creditCop: 60_000, capacity: 120, ...RETURNABLE }],
  smallCover: [{ name: 'Cover', priceCop: 20_000, creditCop: 10_000, capacity: 90, ...RETURNABLE }],
  free: [{ name: 'Entrada libre', priceCop: 0, creditCop: 0, capacity: 150, ...RETURNABLE }],
  dinner: [
    { name: 'Puesto en la mesa', priceCop: 180_000, creditCop: 0, capacity: 10, ...NOT_RETURNABLE },
  ],
} satisfies Record<string, CreateTicketTypeRequest[]>;
