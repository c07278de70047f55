import { expect, it } from 'vitest';
import { calculateDistanceMeters } from './distance';

it('measures 111,195 m for one degree of latitude', () => {
  const distanceMeters = calculateDistanceMeters({ lat: 4, lng: -74 }, { lat: 5, lng: -74 });

  expect(Math.round(distanceMeters)).toBe(111_195);
});

it('measures half of that for one degree of longitude at latitude 60', () => {
  const distanceMeters = calculateDistanceMeters({ lat: 60, lng: 10 }, { lat: 60, lng: 11 });

  expect(Math.round(distanceMeters)).toBe(55_597);
});
