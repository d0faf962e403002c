import type {Language} from '@boxing-club/contract/club-rules';
import type {Weekday} from '@boxing-club/contract/club-time';
import type {Notice} from '@boxing-club/contract/subjects/notices';

export interface MessageFacts {
  /** The product's title, or in a reminder the coach's name. */
  subject: string;
  branch: string;
  moment: number;
  /** Null for an unlimited pass. */
  sessions?: number | null;
  amountKzt?: number;
  weekdays?: Weekday[];
  note?: string;
}

/** The facts in words. One that the message lacks is empty. */
export type Blanks = Record<
  | 'subject'
  | 'branch'
  | 'date'
  | 'time'
  | 'sessions'
  | 'amount'
  | 'weekdays'
  | 'note',
  string
>;

interface Wording {
  title: string;
  body: (blanks: Blanks) => string;
}

/** By topic. Notices store the topic's name. */
export type Messages = Record<
  string,
  Pick<Notice, 'type'> & Record<Language, Wording>
>;
