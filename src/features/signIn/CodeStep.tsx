import { codeVerificationSchema } from '@core/accounts/user';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button } from '@ui/components/Button';
import { ButtonRow } from '@ui/components/ButtonRow';
import { FormTextField } from '@ui/components/TextField';
import { showToast } from '@ui/components/toasts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Text } from 'react-native-paper';

import { ScrollScreen } from '../common/Screen';
import { useAppServices } from '../common/services';
import { getErrorMessage, useAsyncAction } from '../common/useAsyncAction';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactNode {
  const { session } = useAppServices();
  const { control, handleSubmit, setError, resetField, formState } = useForm({
    resolver: yupResolver(codeVerificationSchema),
    defaultValues: { email, code: '' },
  });

  const verifyCode = handleSubmit(({ code }) =>
    session
      .verifyCode(email, code)
      .catch((error) => setError('code', { message: getErrorMessage(error) })),
  );

  const [resendCode, isResending] = useAsyncAction(async () => {
    await session.requestCode(email);
    resetField('code');
    showToast('We sent a new code. The old one no longer works.');
  });

  return (
    <ScrollScreen
      kind="gate"
      title="Check your e-mail"
      footer={<Button label="Sign in" isLoading={formState.isSubmitting} onPress={verifyCode} />}
    >
      <Text variant="bodyLarge">
        We sent a 6-digit code to <Text variant="titleMedium">{email}</Text>. It expires in 10
        minutes.
      </Text>
      <FormTextField
        control={control}
        name="code"
        label="Code"
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => verifyCode()}
      />
      <ButtonRow>
        <Button
          label="Resend code"
          variant="outlined"
          isLoading={isResending}
          onPress={resendCode}
        />
        <Button label="Change address" variant="outlined" onPress={onChangeEmail} />
      </ButtonRow>
    </ScrollScreen>
  );
}
