import type { FiledPlan } from '@core/plans/plan';
import { formatFollowerNames } from '@core/plans/planDescription';
import { formatShareCode } from '@core/plans/shareCode';
import { MutedText } from '@ui/components/MutedText';
import { Section } from '@ui/components/Section';
import { SelectionRow } from '@ui/components/SelectionRow';
import { spacing } from '@ui/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ConfirmButton } from '../common/ConfirmButton';
import { useServices } from '../common/services';
import { FollowersNotice } from './FollowersNotice';

export const NO_AUTHORITY_TEXT =
  'Filing sends nothing to the Coast Guard or any other authority. Someone ashore must hold this plan.';

function RevokeCodeButton({ plan }: { plan: FiledPlan }): ReactNode {
  const { plans } = useServices();
  const [shouldUnlinkCrew, setShouldUnlinkCrew] = useState(false);
  const consequence =
    plan.followerCount === 0
      ? 'Nobody follows this plan.'
      : `This removes ${formatFollowerNames(plan)}.`;
  return (
    <ConfirmButton
      label="Revoke code"
      tone="neutral"
      title="Revoke the share code?"
      message={`${consequence} The old code stops working, and nobody is alerted until someone follows with the new one.`}
      confirmLabel="Revoke and get a new code"
      onConfirm={() => plans.revokeShareCode(plan.id, shouldUnlinkCrew)}
    >
      {plan.followers?.some(({ isCrew }) => isCrew) && (
        <SelectionRow
          role="checkbox"
          label="Also unlink crew accounts"
          description="Otherwise linked crew follow again when you edit this plan or file another."
          isSelected={shouldUnlinkCrew}
          onPress={() => setShouldUnlinkCrew(!shouldUnlinkCrew)}
        />
      )}
    </ConfirmButton>
  );
}

export function ShareSection({ plan }: { plan: FiledPlan }): ReactNode {
  return (
    <Section title="Followers">
      <FollowersNotice plan={plan} />
      <View style={styles.codeRow}>
        <View accessible aria-label={`Share code ${[...plan.shareCode].join(' ')}`}>
          <MutedText>Share code</MutedText>
          <Text selectable variant="headlineMedium">
            {formatShareCode(plan.shareCode)}
          </Text>
        </View>
        <RevokeCodeButton plan={plan} />
      </View>
      <MutedText>{NO_AUTHORITY_TEXT}</MutedText>
    </Section>
  );
}

const styles = StyleSheet.create({
  codeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
