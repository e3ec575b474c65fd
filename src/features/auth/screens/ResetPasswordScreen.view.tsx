import KeyRound from 'lucide-react-native/icons/key-round';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { AdaptiveRow, FormTextField, IconTile, TextButton } from '../../../components/ui';
import { useSubmissionForm } from '../../../hooks/useSubmissionForm';
import { AuthPage, EMBLEM_SIZE } from '../components/AuthPage';
import {
  emailFieldProps,
  getSubmitKeyProps,
  newPasswordFieldProps,
} from '../components/fieldProps';
import { SubmitButton } from '../components/SubmitButton';
import type { PasswordResetFlow } from '../hooks/usePasswordReset';
import { resetCodeSchema, resetRequestSchema } from '../schemas';

interface ResetPasswordViewProps {
  title: string;
  initialEmail: string;
  isEmailEditable: boolean;
  flow: PasswordResetFlow;
  onBack: () => void;
}

export function ResetPasswordView(props: ResetPasswordViewProps) {
  return props.flow.codeRecipient ? <CodeStep {...props} /> : <EmailStep {...props} />;
}

function EmailStep({ title, initialEmail, isEmailEditable, flow, onBack }: ResetPasswordViewProps) {
  const { requestSubmission } = flow;
  const form = useSubmissionForm(resetRequestSchema, { email: initialEmail }, requestSubmission);

  return (
    <AuthPage
      emblem={<IconTile icon={KeyRound} gradient="sunset" size={EMBLEM_SIZE} />}
      title={title}
      message={
        isEmailEditable
          ? 'We’ll email you a 6-digit code to confirm it’s you.'
          : `We’ll email a 6-digit code to:\n${initialEmail}`
      }
      onBack={onBack}
    >
      {isEmailEditable && (
        <FormTextField
          control={form.control}
          name="email"
          {...emailFieldProps}
          {...getSubmitKeyProps(form.submitForm)}
        />
      )}
      <SubmitButton
        failureMessage={form.bannerMessage}
        label="Send code"
        loading={requestSubmission.isPending}
        onPress={form.submitForm}
      />
    </AuthPage>
  );
}

function CodeStep({ isEmailEditable, flow, onBack }: ResetPasswordViewProps) {
  const { codeRecipient, codeSubmission, requestSubmission } = flow;
  const form = useSubmissionForm(resetCodeSchema, { code: '', newPassword: '' }, codeSubmission);
  const deliveryText = isEmailEditable
    ? `If ${codeRecipient} has an account, a code is on its way.`
    : `A code is on its way to ${codeRecipient}.`;

  return (
    <AuthPage
      emblem={<IconTile icon={MailOpen} gradient="azure" size={EMBLEM_SIZE} />}
      title="Check your email"
      message={`${deliveryText} It works for 15 minutes.`}
      onBack={onBack}
    >
      <FormTextField
        control={form.control}
        name="code"
        label="6-digit code"
        autoComplete="one-time-code"
        inputMode="numeric"
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        {...newPasswordFieldProps}
        {...getSubmitKeyProps(form.submitForm)}
      />
      <SubmitButton
        failureMessage={form.bannerMessage ?? requestSubmission.failure?.message}
        label="Set password"
        loading={codeSubmission.isPending}
        onPress={form.submitForm}
      />
      <AdaptiveRow justify="space-evenly">
        <TextButton
          label="Send a new code"
          disabled={requestSubmission.isPending}
          onPress={() => requestSubmission.submit({ email: codeRecipient })}
        />
        {isEmailEditable && <TextButton label="Use another email" onPress={flow.restart} />}
      </AdaptiveRow>
    </AuthPage>
  );
}
