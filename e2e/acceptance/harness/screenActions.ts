import { fireEvent, screen, within } from '@testing-library/react-native';
import decodeQr from 'jsqr';
import Svg, { Path, Rect } from 'react-native-svg';
import sharp from 'sharp';

const PIXELS_PER_POINT = 2;

/** Waits until the control is enabled, then presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** The tab bar renders after the screen, whose title may be the same text. */
export async function openTab(title) {
  const labels = await screen.findAllByText(title);
  fireEvent.press(labels.at(-1));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Submits the sign-in screen. The default password is that of the `signUpTestUser` fixture. */
export async function signInWithPassword(email, password = 'correct horse') {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** The accessible name of a switch row is its title, then its subtitle. */
export function toggleSwitch(title) {
  return pressControl('switch', new RegExp(title));
}

/** Rasterizes the first QR code on screen over a black background, and decodes it with jsQR. */
export async function readQrCode() {
  const [image] = await screen.findAllByLabelText('QR code');
  const [svg, rect, path] = [Svg, Rect, Path].map(
    (type) => within(image).UNSAFE_getByType(type).props,
  );
  const size = svg.width * PIXELS_PER_POINT;
  const markup = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${svg.viewBox}">
      <rect x="${rect.x}" y="${rect.y}" width="${rect.width}" height="${rect.height}" fill="${rect.fill}"/>
      <path d="${path.d}" stroke="${path.stroke}" stroke-width="${path.strokeWidth}"/>
    </svg>`;

  const { data, info } = await sharp(Buffer.from(markup))
    .flatten()
    .extend(40)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const code = decodeQr(new Uint8ClampedArray(data), info.width, info.height, {
    inversionAttempts: 'dontInvert',
  });
  if (!code) throw new Error('jsQR could not decode the rendered QR code');
  return code.data;
}
