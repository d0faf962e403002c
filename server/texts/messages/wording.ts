import type {Language} from '@boxing-club/contract/club-rules';
import type {Notice} from '@boxing-club/contract/subjects/notices';

export interface MessageFacts {
  /** The product's title, or in a reminder the coach's name. */
  subject: string;
  branch: string;
  moment: number;
}

type Blanks = Record<'subject' | 'branch' | 'date' | 'time', string>;

interface Wording {
  title: string;
  body: (blanks: Blanks) => string;
}

/** By topic. Notices store the topic's name. */
export type Messages = Record<
  string,
  Pick<Notice, 'type'> & Record<Language, Wording>
>;
