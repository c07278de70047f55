import type { Location } from '@cocuyo/mobile/services/device/location';
import { createFakePermission } from './fakePermission';

const CHAPINERO = { lat: 4.6497, lng: -74.0645 };

export const fakeLocation: Location = {
  ...createFakePermission('location'),
  getCoordinates: async () => CHAPINERO,
};
