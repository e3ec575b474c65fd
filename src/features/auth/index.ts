export { profileSchema } from './schemas';
export { ChangePasswordScreen } from './screens/ChangePasswordScreen';
export { CreateAccountScreen } from './screens/CreateAccountScreen';
export { LinkGoogleScreen } from './screens/LinkGoogleScreen';
export { ResetPasswordScreen } from './screens/ResetPasswordScreen';
export { SignInScreen } from './screens/SignInScreen';
