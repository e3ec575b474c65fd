import type { Credentials } from '../../../api/generated';
import { BrandMark } from '../../../components/BrandMark';
import { SkyScreen } from '../../../components/SkyScreen';
import { Column, FormTextField, Text, TextButton } from '../../../components/ui';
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
import { SubmitButton } from '../components/SubmitButton';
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
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const form = useSubmissionForm(signInSchema, { email: '', password: '' }, submission);

  return (
    <SkyScreen>
      <Hero
        showSun={!isKeyboardOpen}
        ridgeHeight={isKeyboardOpen ? 8 : 24}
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
        <SubmitButton
          label="Sign in"
          failureMessage={form.bannerMessage}
          loading={submission.isPending}
          disabled={googleSubmission?.isPending}
          onPress={form.submitForm}
        />
        {googleSubmission && (
          <GoogleSignInSection submission={googleSubmission} disabled={submission.isPending} />
        )}
      </Form>
      <CreateAccountPrompt justify="center" wrap>
        <Text variant="small" color="textMuted">
          New here?
        </Text>
        <TextButton label="Create an account" onPress={onCreateAccount} />
      </CreateAccountPrompt>
    </SkyScreen>
  );
}
