import path from 'node:path';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { getMockContext } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { AppRoot } from '../../../apps/mobile/AppRoot';
import { startNotifications } from '../../../apps/mobile/notifications/startNotifications';
import { createAppStorage } from '../../../apps/mobile/services/storage';
import { api } from '../../../apps/mobile/store/api';
import { createStore } from '../../../apps/mobile/store/createStore';
import { createTestServices } from './createTestServices';
import { VIEWFINDER_TEST_ID } from './fakes/testCamera';
import { TestNetwork } from './TestNetwork';

const routes = getMockContext(path.join(__dirname, '../../../apps/mobile/app'));

/** A phone with the real app installed. Its storage persists across launches. */
export class TestPhone {
  /** How far the phone's clock is ahead of the server's. */
  clockSkewMs = 0;
  network;
  services;

  private appStateListeners = new Set();
  private renderResult;
  private stopNotifications;
  private store;

  async start(server) {
    this.clockSkewMs = 0;
    this.network = new TestNetwork(server);
    await this.network.start();
    const clock = { getTimeMs: () => server.timeMs + this.clockSkewMs };
    this.services = createTestServices({ network: this.network, clock });
  }

  async stop() {
    this.closeApp();
    await this.network.stop();
  }

  /** Starts the app without rendering it, as the system does for a background task. */
  launchInBackground() {
    this.closeApp();
    AppState.currentState = 'background';
    this.store = createStore(this.services);
    this.stopNotifications = startNotifications(this.store, this.services);
  }

  /** Cold-starts the app at `url`, closing it first if it is running. */
  async launchApp(url = '/') {
    this.launchInBackground();
    await this.renderApp(url);
  }

  async renderApp(url = '/') {
    AppState.currentState = 'active';
    jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
      this.appStateListeners.add(listener);
      return { remove: () => this.appStateListeners.delete(listener) };
    });
    this.renderResult = render(
      <AppRoot services={this.services} store={this.store} routes={routes} initialUrl={url} />,
    );
    // Lets the session restore and the fonts load.
    await act(async () => undefined);
  }

  /** Cold-starts the app with the stored session of a fixture user, and nothing cached. */
  async launchAppAs({ token, ...user }, url = '/') {
    this.closeApp();
    const storage = createAppStorage(this.services);
    await storage.clearUserData();
    await storage.secrets.write('session', { token });
    storage.installation.write('user', user);
    await this.launchApp(url);
  }

  closeApp() {
    this.renderResult?.unmount();
    this.renderResult = undefined;
    this.stopNotifications?.();
    // Cancels the running queries and the cache timers, as the end of a process would.
    this.store?.dispatch(api.util.resetApiState());
  }

  /** Takes effect at the next launch. */
  storePreferences(preferences) {
    createAppStorage(this.services).installation.write('preferences', preferences);
  }

  setAppState(appState: 'active' | 'inactive' | 'background') {
    AppState.currentState = appState;
    act(() => [...this.appStateListeners].forEach((listener) => listener(appState)));
  }

  /** Reports one camera read of `payload`. */
  async scanCode(payload) {
    const viewfinder = await screen.findByTestId(VIEWFINDER_TEST_ID, {
      includeHiddenElements: true,
    });
    fireEvent(viewfinder, 'scan', payload);
  }

  /** Presses a button on the payment page that the app opened last. */
  async submitPaymentPage(decision: 'approve' | 'decline') {
    const [checkoutUrl] = this.services.browser.openPaymentPage.mock.lastCall;
    await axios.post(`${checkoutUrl}/${decision}`, '', {
      proxy: false,
      maxRedirects: 0,
      validateStatus: (status) => status < 400,
    });
  }
}
