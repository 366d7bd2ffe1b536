import type { Area } from '@core/live/messages';
import { isNewOwnReport } from '@core/reports/displayedReports';
import { mergeReaderFields } from '@core/reports/mergeReports';
import type { Report } from '@core/reports/report';
import { isInArea } from '@core/reports/reportRules';
import type { Clock } from '@core/time/time';

import type { ApiClient } from '../api/apiClient';
import { reconcileItems } from '../cache/collection';
import { createResource, type Resource } from '../cache/resource';
import type { JsonStorage } from '../storage/jsonStorage';
import { coalesceRuns, logFailure } from '../tasks';

/** The server's reports in the current area, with a stored copy for offline use. */
export interface ReportCache extends Resource<Report[]> {
  /** Returns whether the last successful fetch covered the centre of the current area. */
  isAreaFetched(): boolean;
  findReport(id: string): Report | undefined;
  upsertReport(report: Report): void;
  removeReport(id: string): void;
}

interface ReportCacheOptions {
  api: ApiClient;
  cache: JsonStorage;
  clock: Clock;
  /** Nothing is fetched until this returns an area. */
  getArea: () => Area | null;
}

export function createReportCache({ api, cache, clock, getArea }: ReportCacheOptions): ReportCache {
  const idsRemovedDuringFetch = new Set<string>();
  const resource = createResource({ storage: cache, key: 'reports', clock, fetchData });
  const storeReports = coalesceRuns(resource.storeData);
  let fetchedArea: Area | null = null;

  async function fetchData(beforeFetch: Report[] | null): Promise<Report[]> {
    const area = getArea();
    if (!area) throw new Error('fetchData requires an area, but getArea returned null');
    idsRemovedDuringFetch.clear();
    const { items } = await api.sendRequest<{ items: Report[] }>({
      path: '/reports',
      query: { lat: area.lat, lon: area.lon, radius: area.radiusNm },
      isValidResult: (result) => Array.isArray(result.items),
    });
    fetchedArea = area;
    const ownReportsOutsideArea = (beforeFetch ?? []).filter(
      (report) => isNewOwnReport(report, clock.getTime()) && !isInArea(report, area),
    );
    const fetchedById = new Map(
      [...ownReportsOutsideArea, ...items].map((item) => [item.id, item]),
    );
    return reconcileItems(beforeFetch, resource.getState().data, [...fetchedById.values()])
      .filter(({ id }) => !idsRemovedDuringFetch.has(id))
      .map((report) => mergeReaderFields(report, fetchedById.get(report.id)));
  }

  function listOtherReports(id: string): Report[] {
    return resource.getState().data?.filter((report) => report.id !== id) ?? [];
  }

  return {
    ...resource,
    refreshData: () =>
      getArea() ? resource.refreshData() : resource.loadStoredData().catch(logFailure),
    isAreaFetched() {
      const area = getArea();
      return area !== null && fetchedArea !== null && isInArea(area, fetchedArea);
    },
    findReport: (id) => resource.getState().data?.find((report) => report.id === id),
    upsertReport(report) {
      resource.setData(() => [...listOtherReports(report.id), report]);
      void storeReports();
    },
    removeReport(id) {
      idsRemovedDuringFetch.add(id);
      resource.setData(() => listOtherReports(id));
      void storeReports();
    },
  };
}
