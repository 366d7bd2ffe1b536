import type { LocationReading } from '@core/fixes/locationReading';

/** What the operating system calls, also after launching the app without a React tree. */
export interface BackgroundTasks {
  handleLocationReadings(readings: LocationReading[]): Promise<void>;
  runPeriodicSync(): Promise<void>;
}
