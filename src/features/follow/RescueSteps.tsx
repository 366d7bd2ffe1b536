import type { FiledPlan } from '@core/plans/plan';
import { isTimeZone } from '@core/plans/planSchema';
import {
  buildRescueScript,
  DANGER_ADVICE,
  getRescueContact,
  listRescueSteps,
  type Contact,
  type RescueStep,
} from '@core/plans/rescueGuide';
import { Button } from '@ui/components/Button';
import { MutedText } from '@ui/components/MutedText';
import { showToast } from '@ui/components/toasts';
import { useColors } from '@ui/theme';
import { radii, spacing, type Tone } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useServices } from '../common/services';

function CallButton({
  contact: { name, phone },
  tone,
}: {
  contact: Contact;
  tone: Tone;
}): ReactNode {
  const { device } = useServices().adapters;
  const dialNumber = (): Promise<void> =>
    device
      .openUrl(`tel:${phone.replace('(0)', '').replace(/[^\d+]/g, '')}`)
      .catch(() => showToast(`This device cannot make calls. Dial ${phone}.`, 'error'));
  return (
    <Button
      label={`Call ${name}\n${phone}`}
      aria-label={`Call ${name}, ${phone}`}
      icon="phone"
      tone={tone}
      onPress={dialNumber}
    />
  );
}

function Step({
  step,
  stepNumber,
  tone,
}: {
  step: RescueStep;
  stepNumber: number;
  tone: Tone;
}): ReactNode {
  const { main, onMain } = useColors().neutral;
  return (
    <View style={styles.step}>
      <View style={[styles.stepNumber, { backgroundColor: main }]}>
        <Text variant="titleMedium" style={{ color: onMain }}>
          {stepNumber}
        </Text>
      </View>
      <View style={styles.stepContent}>
        <Text role="heading" variant="titleLarge">
          {step.title}
        </Text>
        <MutedText>{step.instruction}</MutedText>
        {step.contacts.map((contact, index) => (
          <CallButton key={index} contact={contact} tone={tone} />
        ))}
      </View>
    </View>
  );
}

export function RescueSteps({ plan, now }: { plan: FiledPlan; now: number }): ReactNode {
  const colors = useColors();
  const steps = listRescueSteps(plan);
  // Hermes uses the phone's zone database, which can lack the zone of the skipper's phone.
  const timeZone = isTimeZone(plan.timeZone) ? plan.timeZone : 'UTC';
  return (
    <>
      <Text variant="titleMedium">{DANGER_ADVICE}</Text>
      <CallButton contact={getRescueContact(plan)} tone="danger" />
      {steps.map((step, index) => (
        <Step
          key={step.title}
          step={step}
          stepNumber={index + 1}
          tone={step === steps.at(-1) ? 'danger' : 'action'}
        />
      ))}
      <View
        style={[styles.script, { backgroundColor: colors.surface, borderColor: colors.divider }]}
      >
        <Text role="heading" variant="titleLarge">
          Report to read out
        </Text>
        {buildRescueScript({ ...plan, timeZone }, now).map((paragraph, index) => (
          <Text key={index} selectable variant="bodyLarge">
            {paragraph}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, marginTop: spacing.xs },
  stepNumber: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  stepContent: { flex: 1, gap: spacing.sm },
  script: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.md, borderWidth: 1 },
});
