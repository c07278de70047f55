export const qr = {
  label: 'QR code',
  nextCode: 'New code in %{seconds} s',
  missingSecret: 'Connect once to load this code.',
};
