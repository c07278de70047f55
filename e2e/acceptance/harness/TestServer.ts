import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import axios from 'axios';

/** Friday at 20:00 in Bogotá. */
export const START_TIME = '2030-01-11T20:00:00-05:00';

/** The real server, on a database of its own, or the in-memory API, in a child process. */
export class TestServer {
  url = '';
  /** The server's time, which stands still until a test moves it. Test phones follow it. */
  timeMs = 0;

  /**
   * Every export of apps/server/test/fixtures, with JSON arguments and results. `testContext` is
   * supplied as the first argument, unless the first argument is a user.
   */
  fixtures = new Proxy(
    {},
    {
      get:
        (_target, name) =>
        (...args) =>
          this.sendCall('fixture', name, args),
    },
  );

  private childProcess;

  async start(entryFileName) {
    this.childProcess = fork(path.join(__dirname, entryFileName), {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, TZ: 'UTC' },
    });
    this.url = await this.waitForReply('startup');
  }

  async stop() {
    if (!this.childProcess.connected) return;
    this.childProcess.disconnect();
    await once(this.childProcess, 'exit');
  }

  /** Calls a method of the server's `testContext`, or reads a property: `callContext('runJobs')`. */
  callContext(memberPath, ...args) {
    return this.sendCall('context', memberPath, args);
  }

  async setTime(instant) {
    const timeMs = new Date(instant).getTime();
    await this.callContext('clock.setTime', timeMs);
    this.timeMs = timeMs;
  }

  advanceTime(durationMs) {
    return this.setTime(this.timeMs + durationMs);
  }

  /** Calls the API as `user`, without a phone, and resolves to `{status, body}`. */
  async sendRequest(user, method, url, data = undefined) {
    const headers = { Authorization: `Bearer ${user.token}` };
    const response = await axios({
      baseURL: this.url,
      method,
      url,
      data,
      headers,
      proxy: false,
      validateStatus: null,
    });
    return { status: response.status, body: response.data };
  }

  private sendCall(kind, name, args) {
    const callId = randomUUID();
    this.childProcess.send({ callId, kind, name, args });
    return this.waitForReply(callId);
  }

  private waitForReply(expectedCallId) {
    return new Promise((resolve, reject) => {
      const handleExit = (code) => reject(new Error(`The test server exited with code ${code}`));
      const handleMessage = ({ callId, result, error }) => {
        if (callId !== expectedCallId) return;
        this.childProcess.off('message', handleMessage).off('exit', handleExit);
        if (error) reject(new Error(error));
        else resolve(result);
      };
      this.childProcess.on('message', handleMessage).on('exit', handleExit);
    });
  }
}
