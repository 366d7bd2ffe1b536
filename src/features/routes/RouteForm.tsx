import { MIN_ROUTE_POINT_COUNT, TOO_FEW_POINTS_MESSAGE } from '@core/routes/route';
import type { RouteDraft } from '@core/routes/routeEdits';
import { routeNameSchema } from '@core/routes/routeSchema';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button } from '@ui/components/Button';
import { Field } from '@ui/components/Field';
import { FormTextField } from '@ui/components/TextField';
import { spacing } from '@ui/tokens';
import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../common/Screen';
import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { useNewRecordId } from '../common/useNewRecordId';
import { useUnsavedChangesGuard } from '../common/useUnsavedChangesGuard';
import { LegsButton } from './LegsButton';
import { RouteTotals } from './RouteTotals';

interface RouteFormProps {
  title: string;
  /** Absent for a route that has not been saved. */
  routeId?: string;
  initialName: string;
  draft: RouteDraft;
  hasEdits: boolean;
  headerActions?: ReactNode;
  /** The map. */
  children: ReactNode;
}

/** The screen around a route's map: its totals, its name, and Save. */
export function RouteForm({
  routeId,
  initialName,
  draft: { source, points },
  hasEdits,
  children,
  ...screenProps
}: RouteFormProps): ReactNode {
  const { routes } = useServices();
  const navigation = useNavigation();
  const newRouteId = useNewRecordId();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(routeNameSchema),
    values: { name: initialName },
    resetOptions: { keepDirtyValues: true },
  });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(formState.isDirty || hasEdits);
  const hasTooFewPoints = points.length < MIN_ROUTE_POINT_COUNT;

  const [saveRoute, isSaving] = useAsyncAction(
    handleSubmit(async ({ name }) => {
      if (hasTooFewPoints) return;
      await routes.savedRoutes.saveRecord(routeId ?? newRouteId, { name, source, points });
      allowLeaving();
      if (navigation.isFocused()) router.dismissTo('/routes');
    }),
  );

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          <FormTextField
            control={control}
            name="name"
            label="Route name"
            returnKeyType="done"
            editable={!isSaving}
          />
          <View style={styles.actions}>
            <RouteTotals points={points} />
            <LegsButton points={points} disabled={hasTooFewPoints} />
            <Button label="Save" isLoading={isSaving} onPress={saveRoute} />
          </View>
          {formState.isSubmitted && hasTooFewPoints && (
            <Field errorMessage={TOO_FEW_POINTS_MESSAGE} />
          )}
        </>
      }
    >
      {/* An edit made during a save would be lost when the screen closes. */}
      <View collapsable={false} style={isSaving ? styles.lockedMap : styles.map}>
        {children}
      </View>
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  lockedMap: { flex: 1, pointerEvents: 'none' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
