import NetInfo from '@react-native-community/netinfo';
import { network } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function collectReports(state) {
  NetInfo.addEventListener.mockImplementation((listener) => listener(state));
  const reports = [];
  network.subscribe((isConnected) => reports.push(isConnected));
  return reports;
}

it('reports airplane mode as disconnected', () => {
  expect(collectReports({ type: 'none', isConnected: false })).toEqual([false]);
});

it('reports an unknown state as connected, so that requests are still tried', () => {
  expect(collectReports({ type: 'unknown', isConnected: null })).toEqual([true]);
});
