import decodeQr from 'jsqr';

// Local storage is shared by every tab of the preview.
const STORAGE_KEY = 'displayedQrPayload';
const IMAGE_SIZE = 400;

function findVisibleQrCode(): Element | undefined {
  return [...document.querySelectorAll('[data-testid="qr-code"] svg')].find((element) => {
    const { left, right, width } = element.getBoundingClientRect();
    return width > 0 && left >= 0 && right <= window.innerWidth;
  });
}

/** Decodes the QR code on this tab's screen, for the fake camera of another tab. */
export async function publishDisplayedQrCode(): Promise<void> {
  const svg = findVisibleQrCode();
  const context = new OffscreenCanvas(IMAGE_SIZE, IMAGE_SIZE).getContext('2d');
  if (!svg || !context) return;

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();
  context.drawImage(image, 0, 0, IMAGE_SIZE, IMAGE_SIZE);
  const code = decodeQr(
    context.getImageData(0, 0, IMAGE_SIZE, IMAGE_SIZE).data,
    IMAGE_SIZE,
    IMAGE_SIZE,
  );
  if (code) localStorage.setItem(STORAGE_KEY, code.data);
}

export function readDisplayedQrPayload(): string | null {
  return localStorage.getItem(STORAGE_KEY);
}
