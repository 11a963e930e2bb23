export type Notice = {
  id: string;
  /** The real words. They leave the app only if the user has allowed that. */
  title: string;
  body: string;
  /** A time that has passed means at once. */
  at: number;
  /** The route that a tap opens. The device stores this in the clear, so params hold only ids. */
  opens?: NoticeTarget;
};

export type NoticeTarget = { screen: string; params?: Record<string, string> };

/** `unavailable` is a browser, which cannot schedule anything. */
export type Permission = 'granted' | 'denied' | 'unasked' | 'unavailable';

/** Local notifications. What is scheduled outlives the app's lock. */
export type Notifier = {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Replaces any notice with the same id. */
  schedule(notice: Notice): Promise<'scheduled' | 'denied'>;
  cancel(id: string): Promise<void>;
  /** Also clears those already delivered. For a restore and for deleting all data. */
  cancelAll(): Promise<void>;
  pendingIds(): Promise<string[]>;
  /** Reports taps, including one made while the app was closed or locked. */
  onOpen(listener: (target: NoticeTarget) => void): () => void;
};

/** Android delivers on the minute only with a permission of its own. */
export type ExactTiming = {
  isAllowed(): Promise<boolean>;
  request(): Promise<void>;
};
