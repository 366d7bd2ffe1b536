import { checkGpxSize, createGpxError } from '@core/gpx/gpxDocument';
import { buildImportedRoute, type ImportedRoute } from '@core/gpx/importedRoute';
import { parseRouteCandidates } from '@core/gpx/parseRouteCandidates';
import type { DeviceAdapter } from '@data/adapters';
import type { ReadonlyStore } from '@data/subscriptions';
import { createStore } from 'zustand/vanilla';

/** Holds the routes of the last file that was read. */
export interface GpxImportStore extends ReadonlyStore<ImportedRoute[]> {
  /** Opens the file picker. Resolves to null when the user cancels. */
  pickGpxFile(): Promise<ImportedRoute[] | null>;
}

export function createGpxImportStore(device: DeviceAdapter): GpxImportStore {
  const { setState, ...store } = createStore<ImportedRoute[]>(() => []);
  return {
    ...store,
    async pickGpxFile() {
      const file = await device.pickFile();
      if (!file) return null;
      checkGpxSize(file.byteCount);
      const xml = await file.readText().catch(() => {
        throw createGpxError('Could not read this file. Save it on your phone and try again.');
      });
      const routes = parseRouteCandidates(xml).map((candidate) =>
        buildImportedRoute(candidate, file.name),
      );
      setState(routes, true);
      return routes;
    },
  };
}
