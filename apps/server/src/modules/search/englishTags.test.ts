import { beforeEach, describe, expect, it } from 'vitest';
import { suspendAllVenues } from '../../../test/fixtures/explore';
import { createTestAdmin } from '../../../test/fixtures/users';
import { VENUE_REQUEST } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

beforeEach(() => suspendAllVenues(testContext));

describe('a venue that the admin creates with an English tag', () => {
  it.each([
    ['música en vivo', 'live music'],
    ['una terraza', 'rooftop'],
    ['dónde ver el partido', 'sports bar'],
    ['algo barato', 'cheap eats'],
    ['catas de vino', 'wine tasting'],
    ['micrófono abierto', 'open mic'],
    ['open mic', 'open mic'],
    ['barra libre', 'open bar'],
    ['jugar bolos', 'bowling'],
    ['ostras', 'oysters'],
    ['con parqueadero', 'free parking'],
    ['acceso en silla de ruedas', 'wheelchair accessible'],
    ['unas polas', 'IPA'],
    ['tortas', 'cakes'],
    ['fumar narguile', 'hookah'],
    ['comida de mar', 'lobster'],
  ])('is found by "%s" through "%s"', async (text, tag) => {
    const admin = await createTestAdmin(testContext);

    await admin.post('/admin/venues', { ...VENUE_REQUEST, tags: [tag] });

    expect((await admin.post('/ask', { text })).body.items).toMatchObject([{ reason: tag }]);
  });
});
