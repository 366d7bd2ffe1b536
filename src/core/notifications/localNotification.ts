export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface Reminder extends LocalNotification {
  /** Epoch milliseconds. */
  time: number;
}
