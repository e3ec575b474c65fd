import {
  CreateAccountScreen,
  LinkGoogleScreen,
  ResetPasswordScreen,
  SignInScreen,
} from '../features/auth';
import { RootStack } from './RootStack';

export function SignedOutStack() {
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      <RootStack.Screen name="SignIn" component={SignInScreen} />
      <RootStack.Screen name="CreateAccount" getComponent={() => CreateAccountScreen} />
      <RootStack.Screen name="ResetPassword" getComponent={() => ResetPasswordScreen} />
      <RootStack.Screen name="LinkGoogle" getComponent={() => LinkGoogleScreen} />
    </RootStack.Navigator>
  );
}
