import { ApiError, MAX_PHOTO_MEGAPIXELS, MIN_PHOTO_SIDE_PIXELS, PHOTO_FORMATS } from '@cocuyo/core';
import sharp from 'sharp';

const MAX_STORED_SIDE_PIXELS = 1600;

/** Reads only the header, so that an oversized image is refused before it is decoded. */
async function assertPhotoSupported(upload: Buffer): Promise<void> {
  const { format, width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
  if (!PHOTO_FORMATS.includes(format)) {
    throw new ApiError('photo_unreadable');
  }
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    throw new ApiError('photo_resolution_too_high');
  }
  if (Math.min(width, height) < MIN_PHOTO_SIDE_PIXELS) {
    throw new ApiError('photo_resolution_too_low');
  }
}

/** Returns `upload` as an upright, resized WebP. sharp copies no metadata, such as GPS, to it. */
export async function convertPhoto(upload: Buffer): Promise<Buffer> {
  try {
    await assertPhotoSupported(upload);
    // Some phone cameras write JPEG files that decode correctly but raise warnings.
    return await sharp(upload, { autoOrient: true, failOn: 'error' })
      .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .webp()
      .toBuffer();
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('photo_unreadable');
  }
}
