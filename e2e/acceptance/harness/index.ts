import { TestPhone } from './TestPhone';
import { START_TIME, TestServer } from './TestServer';

export * from './screenActions';

/** Starts one server for the test file. Each test begins at `START_TIME`, with a new installation. */
export function setUpAcceptanceTest() {
  const server = new TestServer();
  const phone = new TestPhone();

  beforeAll(() => server.start());
  beforeEach(async () => {
    await server.setTime(START_TIME);
    phone.clockSkewMs = 0;
    await phone.start(server);
  });
  afterEach(() => phone.stop());
  afterAll(() => server.stop());

  return { server, phone, fixtures: server.fixtures };
}
