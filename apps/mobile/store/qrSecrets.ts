interface SecretHolder {
  id: string;
  qrSecret?: string;
}

/** Returns the secrets of `items` by item id, for the secret storage. */
export function collectQrSecrets(items: SecretHolder[]): Record<string, string> {
  return Object.fromEntries(
    items.flatMap(({ id, qrSecret }) => (qrSecret ? [[id, qrSecret]] : [])),
  );
}

/** Secrets must not enter the Redux state, which is cached in unencrypted storage. */
export function omitQrSecret<Item extends SecretHolder>(item: Item): Omit<Item, 'qrSecret'> {
  const { qrSecret, ...publicFields } = item;
  return publicFields;
}
