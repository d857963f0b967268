import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy } from 'react';
import { DarkScope, OverlayHost } from '@/components/ui';
import { Container } from '../navigation/Container';
import { ScreenBoundary } from '../navigation/ScreenBoundary';
import type { AuthParams } from './params';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { VerifyCodeScreen } from './VerifyCodeScreen';
import { WelcomeScreen } from './WelcomeScreen';

const TermsScreen = lazy(() => import('../accounts/TermsScreen'));

const Stack = createNativeStackNavigator<AuthParams>();

/** It takes no links, so that one which arrives now is still there after signing in. */
export default function SignedOutApp() {
  return (
    <DarkScope>
      <Container>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
        >
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
          <Stack.Screen name="Terms" component={TermsScreen} />
        </Stack.Navigator>
      </Container>
      <OverlayHost />
    </DarkScope>
  );
}
