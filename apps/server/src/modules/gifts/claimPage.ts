import { createClaimDeepLink, formatClaimCode, type Language } from '@cocuyo/core';

const PAGE_TEXT = {
  es: {
    title: 'Tienes un regalo en Cocuyo',
    codeLabel: 'Tu código de regalo',
    openApp: 'Abrir en Cocuyo',
    instructions:
      '¿Aún no tienes la app? Instala Cocuyo, regístrate con el número de celular al que te enviaron el regalo y escribe este código.',
    invalidTitle: 'Este enlace está incompleto',
    invalidMessage: 'Pídele a quien te envió el regalo que lo comparta de nuevo.',
  },
  en: {
    title: 'You have a gift on Cocuyo',
    codeLabel: 'Your gift code',
    openApp: 'Open in Cocuyo',
    instructions:
      'No app yet? Install Cocuyo, sign up with the phone number that the gift was sent to, and enter this code.',
    invalidTitle: 'This link is incomplete',
    invalidMessage: 'Ask the sender to share the gift again.',
  },
} satisfies Record<Language, Record<string, string>>;

export const CLAIM_PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
};

function renderPage(language: Language, title: string, content: string): string {
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta property="og:title" content="${title}">
<title>${title}</title>
<style>
  html { background: #121212; color: #fff; font: 16px/1.5 Roboto, system-ui, sans-serif; }
  main { max-width: 340px; margin: 14vh auto 0; padding: 0 14px; text-align: center; }
  .logo { width: 44px; height: 44px; margin: 0 auto 48px; border-radius: 50%; background: #ffd699; box-shadow: 0 0 36px 18px #ffa726; }
  h1 { font-size: 28px; line-height: 1.2; }
  p { color: #a39e9b; }
  .panel { padding: 15px; border: 1px solid #ffffff26; border-radius: 16px; background: #2d272b99; }
  strong { display: block; color: #fff; font-size: 28px; letter-spacing: 2px; -webkit-user-select: all; user-select: all; }
  a { display: block; padding: 14px; border-radius: 16px; background: #ffa726; color: #121212; font-weight: 700; text-decoration: none; }
</style>
<main><div class="logo"></div><h1>${title}</h1>${content}</main>
</html>`;
}

/**
 * `claimCode` is the result of `parseClaimCode`, so it needs no escaping. The page does not read
 * the database, so it cannot be used to test codes.
 */
export function renderClaimPage(claimCode: string | null, language: Language): string {
  const text = PAGE_TEXT[language];
  if (claimCode === null) {
    return renderPage(language, text.invalidTitle, `<p>${text.invalidMessage}</p>`);
  }
  return renderPage(
    language,
    text.title,
    `<p class="panel">${text.codeLabel}<strong>${formatClaimCode(claimCode)}</strong></p>
<a href="${createClaimDeepLink(claimCode)}">${text.openApp}</a>
<p>${text.instructions}</p>`,
  );
}
