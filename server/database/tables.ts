// The tables as queries see them. Columns are portable between SQLite and
// PostgreSQL: moments are epoch milliseconds, dates are text, flags are 0 or 1.
import type {ClubTables} from './tables/club';
import type {DeskTables} from './tables/desk';
import type {NoticeTables} from './tables/notices';
import type {OrderTables} from './tables/orders';
import type {PassTables} from './tables/passes';
import type {SignInTables} from './tables/sign-in';
import type {TimetableTables} from './tables/timetable';
import type {UserTables} from './tables/users';

export interface Tables
  extends
    DeskTables,
    ClubTables,
    UserTables,
    SignInTables,
    NoticeTables,
    TimetableTables,
    PassTables,
    OrderTables {}
