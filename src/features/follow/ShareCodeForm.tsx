import { normalizeShareCode, SHARE_CODE_LENGTH } from '@core/plans/shareCode';
import { Button } from '@ui/components/Button';
import { TextField } from '@ui/components/TextField';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../common/services';

export function ShareCodeForm(): ReactNode {
  const [text, setText] = useState('');
  const [submittedCode, setSubmittedCode] = useState<string | null>(null);
  const hasJoined = useStore(useServices().follow.followedPlans, ({ data }) =>
    data?.some((plan) => plan.shareCode === submittedCode),
  );
  const isInvalid = submittedCode !== null && submittedCode.length !== SHARE_CODE_LENGTH;
  // The text stays after a refusal, and is cleared once its plan is in the list.
  const value = hasJoined ? '' : text;

  function changeText(nextText: string): void {
    setText(nextText);
    setSubmittedCode(null);
  }

  function submitCode(): void {
    const code = normalizeShareCode(value);
    setText(value);
    setSubmittedCode(code);
    if (code.length === SHARE_CODE_LENGTH) router.push(`/join/${code}`);
  }

  return (
    <>
      <TextField
        label="Share code"
        hint="Type the code, or paste the skipper’s whole message."
        errorMessage={
          isInvalid ? `A share code has ${SHARE_CODE_LENGTH} letters and digits` : undefined
        }
        value={value}
        onChangeText={changeText}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitCode}
      />
      <Button label="Find plan" icon="magnify" onPress={submitCode} />
    </>
  );
}
