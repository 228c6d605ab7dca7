import { zodResolver } from '@hookform/resolvers/zod';
import { AccountError } from '@ttt/core/accounts/account-error';
import {
  CODE_LENGTH,
  CODE_MINUTES,
  codeSignIn,
  type CodeDelivery,
} from '@ttt/core/accounts/schemas';
import Info from 'lucide-react-native/icons/info';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { typography } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { AccountScreen } from './AccountScreen';
import { useAttempt } from './useAttempt';

const form = codeSignIn.pick({ code: true });

interface CodeScreenProps {
  serverUrl: string;
  email: string;
  delivery: CodeDelivery;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onBack: () => void;
}

export function CodeScreen(props: CodeScreenProps) {
  const { serverUrl, email, delivery, onSubmit, onResend, onBack } = props;
  const attempt = useAttempt(serverUrl);
  const { control, handleSubmit, setValue, clearErrors, setFocus } = useForm({
    resolver: zodResolver(form),
    defaultValues: { code: '' },
  });
  const mailed = delivery === 'mail';

  function startOver() {
    setValue('code', '');
    clearErrors();
    setFocus('code');
  }

  async function confirm({ code }: { code: string }) {
    try {
      await onSubmit(code);
    } catch (error) {
      if (error instanceof AccountError && error.code === 'wrong_code') startOver();
      throw error;
    }
  }

  const submit = () => attempt.run('confirm', handleSubmit(confirm));
  const resend = () =>
    attempt.run('resend', async () => {
      await onResend();
      startOver();
      showToast(mailed ? 'We sent a new code.' : 'A new code is waiting on the server.');
    });

  function submitWhenComplete(code: string) {
    const complete = form.safeParse({ code }).success;
    setValue('code', code, { shouldValidate: complete });
    if (complete) void submit();
  }

  return (
    <AccountScreen
      title={mailed ? 'Check your e-mail' : 'Enter your code'}
      description={`${mailed ? `We sent a ${CODE_LENGTH}-digit code to` : `There is a ${CODE_LENGTH}-digit code for`} ${email}. It works for ${CODE_MINUTES} minutes.`}
      attempt={attempt}
      onBack={onBack}
    >
      {!mailed && (
        <Banner
          tone="accent"
          icon={Info}
          message="This server doesn’t send e-mail yet. The code is in the terminal where it runs, and in “mail” in its data folder. If that isn’t you, ask whoever runs it."
        />
      )}
      <FormField
        control={control}
        name="code"
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        style={styles.code}
        onChangeText={submitWhenComplete}
        onSubmitEditing={submit}
      />
      <Button label="Confirm" busy={attempt.running === 'confirm'} onPress={submit} />
      <Button
        label="Send a new code"
        variant="plain"
        busy={attempt.running === 'resend'}
        onPress={resend}
      />
    </AccountScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: typography.title.fontSize,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    letterSpacing: 8,
    textAlign: 'center',
  },
});
