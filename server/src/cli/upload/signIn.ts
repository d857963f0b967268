import { createInterface } from 'node:readline';
import { normaliseMobile, type Client, type ErrorCode } from '@nightlife/contract';
import { OperatorError } from '../../core/operatorError';
import { Refusal } from '../../core/refusal';

const TYPING_SLIPS: ErrorCode[] = ['code_wrong', 'invalid_input'];

type Ask = (question: string) => Promise<string>;

async function exchangeCode(api: Client, mobile: string, ask: Ask): Promise<string> {
  const code = await ask(`Code sent to ${mobile}: `);
  try {
    return (await api.verifyCode({ body: { mobile, code } })).token;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (error.code === 'profile_required') {
      throw new OperatorError('That number has no account. Sign up in the app first.');
    }
    if (!TYPING_SLIPS.includes(error.code)) throw error;
    console.error('That is not the code.');
    return exchangeCode(api, mobile, ask);
  }
}

/** Asks for a number, unless one is given, and for the code texted to it. Gives the token. */
export async function signInByCode(api: Client, givenMobile?: string): Promise<string> {
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  // Iterating keeps the lines that a pipe sends ahead of their question.
  const lines = terminal[Symbol.asyncIterator]();
  const ask: Ask = async (question) => {
    terminal.setPrompt(question);
    process.stderr.write(question);
    const line = await lines.next();
    if (line.done) throw new OperatorError('\nSigning in was abandoned.');
    return line.value;
  };
  try {
    const mobile = normaliseMobile(givenMobile ?? (await ask('Mobile number: ')));
    if (!mobile) {
      throw new OperatorError('Give a mobile number with its country code, like +1 415 555 0134.');
    }
    await api.requestCode({ body: { mobile } });
    return await exchangeCode(api, mobile, ask);
  } finally {
    terminal.close();
  }
}
