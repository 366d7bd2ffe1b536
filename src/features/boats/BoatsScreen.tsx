import { describeBoat } from '@core/plans/planDescription';
import { IconButton } from '@ui/components/IconButton';
import { IconTile } from '@ui/components/IconTile';
import { ListRow } from '@ui/components/ListRow';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ResourceList } from '../common/ResourceList';
import { Screen } from '../common/Screen';
import { useServices, useUnits } from '../common/services';
import { useResource } from '../common/useResource';

const ADD_ACTION = {
  icon: 'plus',
  label: 'Add a boat',
  onPress: () => router.push('/boats/new'),
} as const;

export function BoatsScreen(): ReactNode {
  const { boats } = useServices().plans;
  const units = useUnits();
  return (
    <Screen title="Boats" headerActions={<IconButton {...ADD_ACTION} />}>
      <ResourceList
        resource={boats}
        items={useResource(boats).data ?? []}
        renderRow={(boat) => (
          <ListRow
            leading={<IconTile icon="sail-boat" />}
            title={boat.name}
            description={describeBoat(boat, units)}
            onPress={() => router.push(`/boats/${boat.id}`)}
          />
        )}
        emptyState={{
          icon: 'sail-boat',
          title: 'No boats yet',
          message: 'Save your boat once, and use it in every float plan.',
          action: ADD_ACTION,
        }}
      />
    </Screen>
  );
}
