import { limits } from '@nightlife/contract';

export const messages = {
  signIn: (code: string) => `${code} is your Nightlife code.`,
  confirmMobile: (code: string) =>
    `${code} is your code to move a Nightlife account to this number.`,
  confirmEmail: (code: string) => ({
    subject: 'Confirm your new e-mail address',
    text:
      `${code} is your code to use this address with Nightlife. ` +
      `It works for ${limits.codeMinutes} minutes.\n\n` +
      'If you did not ask for it, you can ignore this message.',
  }),
  mobileChanged: (maskedMobile: string) =>
    `Your Nightlife account moved to the number ${maskedMobile}. If that was not you, contact us.`,
};
