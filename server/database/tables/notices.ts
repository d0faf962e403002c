import type {Json} from './columns';

export interface NoticeTables {
  pushTokens: {tokenHash: string; token: string; sessionHash: string};
  notices: {
    id: string;
    userId: string;
    topic: string;
    facts: Json;
    sentAt: number;
    readAt: number | null;
  };
}
