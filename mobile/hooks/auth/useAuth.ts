import type { Demo, SignUpProfile } from '@nightlife/contract';
import { useMutation } from '@tanstack/react-query';
import { api, hasCode } from '@/services/api';
import { errorMessage } from '@/services/errorMessages';
import { signIn } from '@/store/sessionActions';

const requestCode = (mobile: string) => api.requestCode({ body: { mobile } });

/**
 * Sends the first code. Past the hourly limit an earlier code may still be good, so that refusal
 * does not stop the user: it is handed on as `sendProblem`, to be shown where codes are entered.
 */
export function useFirstCode() {
  return useMutation({
    mutationFn: (mobile: string) =>
      requestCode(mobile).then(
        () => ({ sendProblem: undefined }),
        (error: unknown) => {
          if (!hasCode(error, 'too_many_codes')) throw error;
          return { sendProblem: errorMessage(error) };
        },
      ),
  });
}

export function useResendCode() {
  return useMutation({ mutationFn: requestCode });
}

export interface Attempt {
  mobile: string;
  code: string;
  profile?: SignUpProfile;
  reactivate?: boolean;
}

const verify = async (body: Attempt) => signIn(await api.verifyCode({ body }));

export function useVerifyCode() {
  return useMutation({ mutationFn: verify });
}

export function useDemoSignIn({ code }: Demo) {
  return useMutation({
    mutationFn: async (mobile: string) => {
      await requestCode(mobile);
      await verify({ mobile, code, reactivate: true });
    },
  });
}
