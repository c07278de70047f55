import { randomUUID } from 'node:crypto';
import type { Page, Purchase, Session, Ticket, TicketType, TopUp, VenueEvent } from '@cocuyo/core';
import accounts from '../../dev/accounts.json' with { type: 'json' };

/** Prepares a scenario's data through the dev API. */
export class DevApi {
  private readonly sessionsByRole: Partial<Record<keyof typeof accounts, Promise<Session>>> = {};

  constructor(private readonly apiUrl: string) {}

  async sendRequest<Result>(
    session: Session | null,
    method: string,
    route: string,
    body?: unknown,
  ): Promise<Result> {
    const headers = new Headers({ 'Idempotency-Key': randomUUID() });
    if (session) headers.set('Authorization', `Bearer ${session.token}`);
    if (body) headers.set('Content-Type', 'application/json');
    const response = await fetch(this.apiUrl + route, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok)
      throw new Error(`${method} ${route} responded with ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  /** Returns one session for each test login, because sign-in is rate limited. */
  signIn(role: keyof typeof accounts): Promise<Session> {
    return (this.sessionsByRole[role] ??= this.sendRequest(
      null,
      'POST',
      '/auth/login',
      accounts[role],
    ));
  }

  /** Signs up a new guest, so that scenarios do not affect each other. */
  async createGuest(balanceCop = 0): Promise<Session> {
    const session = await this.sendRequest<Session>(null, 'POST', '/auth/signup', {
      name: 'Mariana Gómez',
      email: `mariana.${randomUUID().slice(0, 6)}@cocuyo.test`,
      password: randomUUID(),
      idType: 'CC',
      idNumber: '1020304050',
      phone: '300 123 4567',
      acceptedTerms: true,
    });
    if (balanceCop > 0) {
      const topUp = await this.sendRequest<TopUp>(session, 'POST', '/topups', {
        amountCop: balanceCop,
        paymentMethod: 'card',
      });
      await this.submitPaymentPage(topUp.checkoutUrl, 'approve');
    }
    return session;
  }

  async submitPaymentPage(
    checkoutUrl: string | undefined,
    decision: 'approve' | 'decline',
  ): Promise<void> {
    await fetch(`${checkoutUrl}/${decision}`, { method: 'POST', redirect: 'manual' });
  }

  /** Returns a ticket type of each event at the staff login's venue. The first is in progress. */
  async listStaffVenueTicketTypes(): Promise<[TicketType, ...TicketType[]]> {
    const staff = await this.signIn('staff');
    const route = `/events?venueId=${staff.user.staffVenueId}`;
    const { items: events } = await this.sendRequest<Page<VenueEvent>>(staff, 'GET', route);
    const [first, ...others] = events.flatMap(
      ({ ticketTypes }) =>
        ticketTypes.find(({ available, creditCop }) => available > 0 && creditCop > 0) ?? [],
    );
    if (!first) throw new Error(`GET ${route} returned no ticket type with credit and capacity`);
    return [first, ...others];
  }

  /** Buys from the guest's balance. */
  async buyTickets(
    guest: Session,
    ticketType: TicketType,
    quantity = 1,
  ): Promise<[Ticket, ...Ticket[]]> {
    const totalCop = ticketType.priceCop * quantity;
    const { tickets } = await this.sendRequest<Purchase>(guest, 'POST', '/purchases', {
      ticketTypeId: ticketType.id,
      quantity,
      expectedTotalCop: totalCop,
      paidBalance: totalCop,
    });
    return tickets as [Ticket, ...Ticket[]];
  }
}
