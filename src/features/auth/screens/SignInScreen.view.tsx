import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Credentials } from '../../../api/generated';
import { BrandMark } from '../../../components/BrandMark';
import { FailureBanner } from '../../../components/FailureBanner';
import { Button, Column, FormTextField, Screen, Text, TextButton } from '../../../components/ui';
import { useKeyboardHeight } from '../../../hooks/useKeyboardHeight';
import type { Submission } from '../../../hooks/useSubmission';
import { useSubmissionForm } from '../../../hooks/useSubmissionForm';
import { EMBLEM_SIZE } from '../components/AuthPage';
import {
  currentPasswordFieldProps,
  emailFieldProps,
  getNextKeyProps,
  getSubmitKeyProps,
} from '../components/fieldProps';
import { GoogleSignInSection } from '../components/GoogleSignInSection';
import { signInSchema } from '../schemas';
import { CreateAccountPrompt, ForgotPasswordButton, Form, Hero } from './SignInScreen.styles';

interface SignInViewProps {
  submission: Submission<Credentials>;
  googleSubmission?: Submission<void>;
  onForgotPassword: (email: string) => void;
  onCreateAccount: () => void;
}

export function SignInView({
  submission,
  googleSubmission,
  onForgotPassword,
  onCreateAccount,
}: SignInViewProps) {
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const form = useSubmissionForm(signInSchema, { email: '', password: '' }, submission);

  return (
    <Screen background="surface" padded={false}>
      <Hero
        sky="golden"
        showSun={!isKeyboardOpen}
        ridgeHeight={isKeyboardOpen ? 8 : 24}
        $topInset={insets.top}
        $isCompact={isKeyboardOpen}
      >
        {!isKeyboardOpen && <BrandMark size={EMBLEM_SIZE} />}
        <Column>
          <Text role="heading" variant={isKeyboardOpen ? 'largeTitle' : 'display'} color="onSky">
            Sunslate
          </Text>
          {!isKeyboardOpen && <Text color="onSky">Know when the light is right.</Text>}
        </Column>
      </Hero>
      <Form>
        <FailureBanner message={form.bannerMessage} />
        <FormTextField
          control={form.control}
          name="email"
          {...emailFieldProps}
          {...getNextKeyProps(() => form.setFocus('password'))}
        />
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          {...currentPasswordFieldProps}
          {...getSubmitKeyProps(form.submitForm)}
        />
        <ForgotPasswordButton
          label="Forgot password?"
          onPress={() => onForgotPassword(form.getValues('email'))}
        />
        <Button
          label="Sign in"
          loading={submission.isPending}
          disabled={googleSubmission?.isPending}
          onPress={form.submitForm}
        />
        {googleSubmission && (
          <GoogleSignInSection submission={googleSubmission} disabled={submission.isPending} />
        )}
      </Form>
      <CreateAccountPrompt gap="xs" justify="center" wrap>
        <Text variant="small" color="textMuted">
          New here?
        </Text>
        <TextButton label="Create an account" onPress={onCreateAccount} />
      </CreateAccountPrompt>
    </Screen>
  );
}
