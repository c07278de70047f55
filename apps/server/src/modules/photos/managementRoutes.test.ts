import { MAX_PHOTO_BYTES } from '@cocuyo/core';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { createImage, postPhoto } from '../../../test/fixtures/backOffice';
import { insertStaffedVenue } from '../../../test/fixtures/payments';
import { setUpTestServer } from '../../../test/setUpTestServer';

const JPEG = await createImage().jpeg().toBuffer();
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600"/>';

const testContext = setUpTestServer();
let venue;

beforeEach(async () => {
  venue = await insertStaffedVenue(testContext);
});

async function uploadPhoto(content = JPEG) {
  return (await postPhoto(venue.manager, venue, content)).body.photoUrls.at(-1);
}

async function uploadAndReadMetadata(image) {
  const response = await testContext.server.inject(await uploadPhoto(await image.toBuffer()));
  return sharp(response.rawPayload).metadata();
}

describe('a stored photo', () => {
  it('is a WebP of at most 1,600 pixels a side', async () => {
    const metadata = await uploadAndReadMetadata(createImage(3200, 2400).png());

    expect(metadata).toMatchObject({ format: 'webp', width: 1600, height: 1200 });
  });

  it('is rotated as its EXIF orientation says', async () => {
    const image = createImage(800, 600).withMetadata({ orientation: 6 }).jpeg();

    expect(await uploadAndReadMetadata(image)).toMatchObject({ width: 600, height: 800 });
  });

  it('has no EXIF data', async () => {
    const image = createImage()
      .withExif({ IFD3: { GPSLatitude: '4/1 38/1 55/1' } })
      .jpeg();

    expect(await uploadAndReadMetadata(image)).not.toHaveProperty('exif');
  });

  it('is served without a session, to be cached for a year', async () => {
    const { headers } = await testContext.server.inject(await uploadPhoto());

    expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
  });
});

describe('an upload', () => {
  it.each([
    ['an empty file', Buffer.alloc(0), 'photo_unreadable'],
    ['text', 'not a photo', 'photo_unreadable'],
    ['an SVG', SVG, 'photo_unreadable'],
    ['a truncated JPEG', JPEG.subarray(0, JPEG.length / 2), 'photo_unreadable'],
    ['more than 15 MB', Buffer.alloc(MAX_PHOTO_BYTES + 1), 'payload_too_large'],
  ])('of %s is refused', async (_description, content, expectedCode) => {
    expect((await postPhoto(venue.manager, venue, content)).body.code).toBe(expectedCode);
  });

  it.each([
    [800, 299, 'photo_resolution_too_low'],
    [9000, 8000, 'photo_resolution_too_high'],
  ])('of %i by %i pixels is refused', async (width, height, expectedCode) => {
    const content = await createImage(width, height).jpeg({ optimiseCoding: false }).toBuffer();

    expect((await postPhoto(venue.manager, venue, content)).body.code).toBe(expectedCode);
  });

  it('is refused for one of 11 simultaneous photos', async () => {
    const uploads = Array.from({ length: 11 }, () => postPhoto(venue.manager, venue, JPEG));

    const failures = (await Promise.all(uploads)).filter(({ status }) => status !== 201);

    expect(failures).toMatchObject([{ body: { code: 'photo_limit_reached' } }]);
  });
});

it('moves the chosen cover photo to the front', async () => {
  const firstUrl = await uploadPhoto();
  const secondUrl = await uploadPhoto();

  const { body } = await venue.manager.post(
    `/manage/venues/${venue.id}/photos/cover?photoUrl=${secondUrl}`,
  );

  expect(body.photoUrls).toEqual([secondUrl, firstUrl]);
});

describe('removing a photo', () => {
  function deletePhoto({ id, manager }, photoUrl) {
    return manager.delete(`/manage/venues/${id}/photos?photoUrl=${photoUrl}`);
  }

  it('deletes its URL and its content', async () => {
    const photoUrl = await uploadPhoto();

    const { body } = await deletePhoto(venue, photoUrl);

    expect(body.photoUrls).toEqual([]);
    expect((await testContext.server.inject(photoUrl)).statusCode).toBe(404);
  });

  it("leaves another venue's photo in place", async () => {
    const photoUrl = await uploadPhoto();

    await deletePhoto(await insertStaffedVenue(testContext), photoUrl);

    expect((await testContext.server.inject(photoUrl)).statusCode).toBe(200);
  });
});
