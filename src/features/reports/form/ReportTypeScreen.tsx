import { REPORT_TYPES } from '@core/reports/report';
import { REPORT_TYPE_LABELS } from '@core/reports/reportDescription';
import { spacing } from '@ui/tokens';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { Screen } from '../../common/Screen';
import { ReportBadge } from '../ReportBadge';
import { CapturedPosition } from './CapturedPosition';
import { ChoiceTile, TileGrid } from './ChoiceTile';
import { useDraft } from './useDraft';

export function ReportTypeScreen(): ReactNode {
  const draft = useDraft();
  if (!draft) return <Redirect href="/" />;
  return (
    <Screen title="New report">
      <ScrollView contentContainerStyle={styles.content}>
        <CapturedPosition draft={draft} />
        <Text role="heading" variant="titleLarge" style={styles.question}>
          What do you see?
        </Text>
        <TileGrid>
          {REPORT_TYPES.map((type) => (
            <ChoiceTile
              key={type}
              label={REPORT_TYPE_LABELS[type]}
              columnCount={2}
              onPress={() => router.navigate(`/reports/new/details?type=${type}`)}
            >
              <ReportBadge report={{ type, mode: draft.mode, weather: null }} size={52} />
            </ChoiceTile>
          ))}
        </TileGrid>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  // The tiles stay at the bottom of a tall screen, within reach of the thumb.
  question: { marginTop: 'auto' },
});
