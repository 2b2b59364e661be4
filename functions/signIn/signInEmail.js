import { EMAIL_CODE_LIFETIME_MINUTES } from './emailCodes.js';

const TEXT_BY_LANGUAGE = {
  en: {
    formatSubject: (code) => `${code} is your Zeroward sign-in code`,
    instruction: 'Enter this code in Zeroward to sign in:',
    validity: `It works once, for the next ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Keep it to yourself: we’ll never ask you for it.`,
    footer: 'Didn’t ask for a code? You can ignore this email. Nothing has changed.',
  },
  es: {
    formatSubject: (code) => `${code} es tu código de acceso a Zeroward`,
    instruction: 'Escribe este código en Zeroward para iniciar sesión:',
    validity: `Sirve una sola vez, durante los próximos ${EMAIL_CODE_LIFETIME_MINUTES} minutos. No lo compartas: nunca te lo pediremos.`,
    footer: '¿No pediste un código? Puedes ignorar este correo. No ha cambiado nada.',
  },
  fr: {
    formatSubject: (code) => `${code} est votre code de connexion Zeroward`,
    instruction: 'Saisissez ce code dans Zeroward pour vous connecter\u00a0:',
    validity: `Il est valable une seule fois, pendant ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Gardez-le pour vous\u00a0: nous ne vous le demanderons jamais.`,
    footer: 'Vous n’avez pas demandé de code\u00a0? Vous pouvez ignorer cet e-mail. Rien n’a changé.',
  },
};

function resolveLanguage(languageTag) {
  const language = languageTag?.split('-')[0].toLowerCase();
  return Object.hasOwn(TEXT_BY_LANGUAGE, language) ? language : 'en';
}

function renderHtml(code, language) {
  const { instruction, validity, footer } = TEXT_BY_LANGUAGE[language];
  return `<!doctype html>
<html lang="${language}">
  <head><meta name="viewport" content="width=device-width, initial-scale=1"></head>
  <body style="margin:0;padding:24px;background:#f5f3ff;color:#1e1b2e;font:16px/1.5 system-ui,sans-serif">
    <div style="max-width:420px;margin:0 auto;padding:32px;border-radius:20px;background:#ffffff">
      <p style="margin:0 0 24px;color:#6d28d9;font-size:20px;font-weight:700">Zeroward</p>
      <p style="margin:0">${instruction}</p>
      <p style="margin:16px 0;font-size:36px;font-weight:700;letter-spacing:6px">${code}</p>
      <p style="margin:0">${validity}</p>
      <p style="margin:24px 0 0;color:#5b566e;font-size:14px">${footer}</p>
    </div>
  </body>
</html>`;
}

/** Returns `{ subject, text, html }`. An unsupported or missing `languageTag` gives English. */
export function buildSignInEmail(code, languageTag) {
  const language = resolveLanguage(languageTag);
  const { formatSubject, instruction, validity, footer } = TEXT_BY_LANGUAGE[language];
  return {
    subject: formatSubject(code),
    text: [instruction, code, validity, footer].join('\n\n'),
    html: renderHtml(code, language),
  };
}
