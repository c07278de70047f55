// `scope` is a Playwright page or locator. Every function waits for its element.

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function clickLink(scope, name) {
  return scope.getByRole('link', { name, exact: true }).click();
}

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await scope.getByLabel(label, { exact: true }).fill(value);
  }
}

/** Fills the open dialog, clicks its button `buttonName`, and waits until it closes. */
export async function submitDialog(page, buttonName, valuesByLabel = {}) {
  const dialog = page.getByRole('dialog');
  await fillFields(dialog, valuesByLabel);
  await clickButton(dialog, buttonName);
  await dialog.waitFor({ state: 'detached' });
}

export async function signIn(page, email, password) {
  await fillFields(page, { Email: email, Password: password });
  await clickButton(page, 'Sign in');
}

/** Rejects unless `text` becomes visible. */
export function expectText(scope, text) {
  return scope.getByText(text, { exact: true }).first().waitFor();
}

export function getTableRow(page, text) {
  return page.getByRole('row').filter({ hasText: text });
}
