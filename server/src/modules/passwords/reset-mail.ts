import type { Mail } from '../../gateways/mailer.js';
import type { Language } from '../../http/common.schemas.js';
import { RESET_CODE_LIFETIME_MINUTES as MINUTES } from './reset-codes.js';

const RESET_MAIL_TEXT: Record<Language, { subject: string; lead: string; closing: string }> = {
  en: {
    subject: 'Your Pawflare password reset code',
    lead: 'Enter this code in Pawflare to choose a new password:',
    closing: `It works for ${MINUTES} minutes. If you did not ask for it, ignore this e-mail. Your password has not changed.`,
  },
  es: {
    subject: 'Tu código para restablecer la contraseña de Pawflare',
    lead: 'Ingresa este código en Pawflare para elegir una contraseña nueva:',
    closing: `Es válido por ${MINUTES} minutos. Si no lo pediste, ignora este correo. Tu contraseña no cambió.`,
  },
  tr: {
    subject: 'Pawflare şifre sıfırlama kodun',
    lead: "Yeni bir şifre seçmek için bu kodu Pawflare'e gir:",
    closing: `Kod ${MINUTES} dakika geçerlidir. Bu kodu sen istemediysen e-postayı yok sayabilirsin. Şifren değişmedi.`,
  },
};

export function createResetMail(email: string, code: string, language: Language): Mail {
  const { subject, lead, closing } = RESET_MAIL_TEXT[language];
  return { to: email, subject, text: `${lead}\n\n${code}\n\n${closing}\n` };
}
