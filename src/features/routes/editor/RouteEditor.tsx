import type { Route } from '@core/routes/route';
import type { RouteDraft } from '@core/routes/routeEdits';
import { Button } from '@ui/components/Button';
import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { MapArea } from '../MapArea';
import { RouteForm } from '../RouteForm';
import { EditorMap } from './EditorMap';
import { ModeBar, type EditorMode } from './ModeBar';
import { useRouteDraft } from './useRouteDraft';

const EMPTY_DRAFT: RouteDraft = { source: 'tapped', points: [] };

/** On iOS, a stroke or a drag to the right would otherwise start the swipe back. */
const STACK_OPTIONS = { gestureEnabled: false };

interface RouteEditorProps {
  /** Absent for a new route. */
  savedRoute?: Route;
  /** Whether `savedRoute` is a stored copy that could not be refreshed. */
  isStale?: boolean;
}

export function RouteEditor({ savedRoute, isStale }: RouteEditorProps): ReactNode {
  const [mode, setMode] = useState<EditorMode>('tap');
  const { draft, hasEdits, applyEdit, undoEdit } = useRouteDraft(savedRoute ?? EMPTY_DRAFT);

  return (
    <RouteForm
      title={savedRoute ? 'Edit route' : 'New route'}
      routeId={savedRoute?.id}
      initialName={savedRoute?.name ?? ''}
      draft={draft}
      hasEdits={hasEdits}
      headerActions={
        <Button label="Undo" icon="undo" variant="text" disabled={!hasEdits} onPress={undoEdit} />
      }
    >
      <Stack.Screen options={STACK_OPTIONS} />
      <ModeBar mode={mode} onSelect={setMode} />
      <MapArea
        isStale={isStale}
        renderMap={(size) => (
          <EditorMap size={size} mode={mode} points={draft.points} onEdit={applyEdit} />
        )}
      />
    </RouteForm>
  );
}
