import { applyRouteEdit, type RouteDraft, type RouteEdit } from '@core/routes/routeEdits';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import { showErrorToast } from '../../common/useAsyncAction';

interface EditableDraft {
  draft: RouteDraft;
  hasEdits: boolean;
  applyEdit: (edit: RouteEdit) => void;
  undoEdit: () => void;
}

/** Keeps an undo history. Until the first edit, the draft follows `original`. */
export function useRouteDraft(original: RouteDraft): EditableDraft {
  // A store is read synchronously, so two taps that arrive before a render both apply.
  const [history] = useState(() => createStore<RouteDraft[]>(() => []));
  const editedDraft = useStore(history).at(-1);

  return {
    draft: editedDraft ?? original,
    hasEdits: editedDraft !== undefined,
    applyEdit(edit) {
      const drafts = history.getState();
      try {
        history.setState([...drafts, applyRouteEdit(drafts.at(-1) ?? original, edit)], true);
      } catch (error) {
        showErrorToast(error);
      }
    },
    undoEdit: () => history.setState((drafts) => drafts.slice(0, -1), true),
  };
}
