import { formatCop } from '@cocuyo/core';

function renderPage(content: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test card processor</title>
<style>
  body { font: 16px/1.5 system-ui; max-width: 360px; margin: 64px auto; padding: 0 20px; }
  button { width: 100%; margin-top: 12px; padding: 14px; font: inherit; border-radius: 12px; }
</style>
<p>Test card processor. No money moves.</p>
${content}
</html>`;
}

export function renderCheckoutPage(reference: string, amountCop: number): string {
  return renderPage(`<h1>${formatCop(amountCop, 'en')}</h1>
<form method="post" action="/checkout/${reference}/approve"><button>Approve</button></form>
<form method="post" action="/checkout/${reference}/decline"><button>Decline</button></form>`);
}

export function renderResultPage(status: string, redirectUrl: URL): string {
  return renderPage(`<h1>Payment ${status}</h1>
<p><a href="${redirectUrl.href}">Return to Cocuyo</a></p>`);
}
