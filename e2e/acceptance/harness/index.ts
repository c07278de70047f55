import { TestPhone } from './TestPhone';
import { START_TIME, TestServer } from './TestServer';

export * from './screenActions';

/** Starts one server for the test file. Each test begins at `START_TIME`, with a new installation. */
export function setUpAcceptanceTest() {
  const server = new TestServer();
  const phone = new TestPhone();

  beforeAll(() => server.start());
  beforeEach(async () => {
    await phone.start(server);
    await server.setTime(START_TIME);
  });
  afterEach(() => phone.stop());
  afterAll(() => server.stop());

  return { server, phone, fixtures: server.fixtures };
}
