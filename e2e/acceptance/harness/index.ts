import { TestPhone } from './TestPhone';
import { START_TIME, TestServer } from './TestServer';

export * from './screenActions';

/** Starts one server for the test file. Each test begins at `START_TIME`, with a new installation. */
function setUpPhoneAndServer(entryFileName) {
  const server = new TestServer();
  const phone = new TestPhone();

  beforeAll(() => server.start(entryFileName));
  beforeEach(async () => {
    await phone.start(server);
    await server.setTime(START_TIME);
  });
  afterEach(() => phone.stop());
  afterAll(() => server.stop());

  return { server, phone, fixtures: server.fixtures };
}

export function setUpAcceptanceTest() {
  return setUpPhoneAndServer('serverProcess.mts');
}

/** Uses the in-memory API and the fixtures of dev/fake-api, so it needs no PostgreSQL. */
export function setUpFakeApiTest() {
  return setUpPhoneAndServer('fakeApiProcess.mts');
}
