export interface Alarm {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds on the phone's own clock. */
  at: number;
}

/** The part of the push channel that differs between phones and the web. */
export interface ReminderAlarms {
  /** Never prompts. */
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  /** Makes the scheduled alarms equal these, which come soonest first. */
  replace(alarms: Alarm[], channelName: string): Promise<void>;
  /** Takes every reminder but these off the phone's screen. */
  keepShown(ids: string[]): Promise<void>;
  /** Removes what is scheduled and what is shown. */
  clear(): Promise<void>;
}
