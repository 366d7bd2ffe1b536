import type { IsoTime } from '@core/time/time';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column whose values have the API's format. */
export const isoTimestamp = customType<{ data: IsoTime; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
