import { IconButton } from '@ui/components/IconButton';
import { IconTile } from '@ui/components/IconTile';
import { ListRow } from '@ui/components/ListRow';
import { StatusChip } from '@ui/components/StatusChip';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ResourceList } from '../common/ResourceList';
import { Screen } from '../common/Screen';
import { useServices } from '../common/services';
import { useResource } from '../common/useResource';

const ADD_ACTION = {
  icon: 'plus',
  label: 'Add a crew member',
  onPress: () => router.push('/crew/new'),
} as const;

export function CrewScreen(): ReactNode {
  const { crew } = useServices().plans;
  return (
    <Screen title="Crew" headerActions={<IconButton {...ADD_ACTION} />}>
      <ResourceList
        resource={crew}
        items={useResource(crew).data ?? []}
        renderRow={({ id, name, phone, userId }) => (
          <ListRow
            leading={<IconTile icon="account-outline" />}
            title={name}
            description={phone ?? 'No phone'}
            onPress={() => router.push(`/crew/${id}`)}
          >
            {userId !== null && (
              <StatusChip tone="action" icon="link-variant" label="Linked account" />
            )}
          </ListRow>
        )}
        emptyState={{
          icon: 'account-multiple-outline',
          title: 'No crew yet',
          message: 'Save the people you go out with, and tick them in each float plan.',
          action: ADD_ACTION,
        }}
      />
    </Screen>
  );
}
