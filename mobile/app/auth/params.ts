import type { SignUpProfile } from '@nightlife/contract';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  VerifyCode: { mobile: string; profile?: SignUpProfile; sendProblem?: string };
  Terms: undefined;
};

export type AuthScreenProps<Name extends keyof AuthParams> = NativeStackScreenProps<
  AuthParams,
  Name
>;
