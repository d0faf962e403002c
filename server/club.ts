import type {FastifyBaseLogger} from 'fastify';
import type {Clock, Store} from './database/store';
import type {PaymentProvider} from './providers/kaspi';
import type {SendSms} from './providers/sms';
import type {KeyedHash} from './secrets';
import type {Settings} from './settings';

/** What the server is started with. */
export interface ClubSetup {
  settings: Settings;
  clock: Clock;
  sendSms: SendSms;
  /** Holds `fonts/` and `web/`. */
  assetsDir: string;
  demo: boolean;
}

/** All that a rule may reach. */
export interface Club extends ClubSetup {
  store: Store;
  keyed: KeyedHash;
  payments: PaymentProvider | null;
  log: FastifyBaseLogger;
}
