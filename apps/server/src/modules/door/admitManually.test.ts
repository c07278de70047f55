import { expect, it } from 'vitest';
import { createOpenDoor, postManualAdmission } from '../../../test/fixtures/door';
import { postTicketGift } from '../../../test/fixtures/gifts';
import { getVenueFunds } from '../../../test/fixtures/payments';
import { postScan } from '../../../test/fixtures/tickets';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

it('records who admitted whom', async () => {
  const { staff, manager, venue, ticket } = await createOpenDoor(testContext);

  await postManualAdmission(staff, ticket);

  expect((await manager.get(`/manage/venues/${venue.id}/audit-entries`)).body.items).toMatchObject([
    { action: 'ticket_admitted_manually', actorName: 'Andrés Mejía', targetName: 'Sara Gil' },
  ]);
});

it('admits once, with 30,000 of credit, when a scan arrives at the same time', async () => {
  const { staff, manager, guest, venue, ticket } = await createOpenDoor(testContext);

  const responses = await Promise.all([
    postManualAdmission(staff, ticket),
    postScan(testContext, manager, ticket),
  ]);

  expect(responses.map(({ body }) => body.result).sort()).toEqual(['ADMIT', 'REJECT']);
  expect(await getVenueFunds(guest, venue)).toMatchObject({ creditCop: 30_000 });
});

it('answers a retry with ADMIT', async () => {
  const { staff, ticket } = await createOpenDoor(testContext);
  await postManualAdmission(staff, ticket, { 'idempotency-key': 'admission-1' });

  const { body } = await postManualAdmission(staff, ticket, { 'idempotency-key': 'admission-1' });

  expect(body.result).toBe('ADMIT');
});

it('rejects a pending gift', async () => {
  const { staff, guest, ticket } = await createOpenDoor(testContext);
  await postTicketGift(guest, ticket, 'mateo@example.com');

  const { body } = await postManualAdmission(staff, ticket);

  expect(body).toMatchObject({ result: 'REJECT', code: 'gift_pending' });
});

it("does not find another venue's ticket", async () => {
  const { ticket } = await createOpenDoor(testContext);
  const { staff } = await createOpenDoor(testContext);

  expect((await postManualAdmission(staff, ticket)).status).toBe(404);
});
