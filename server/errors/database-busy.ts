/** A write gave up waiting for its turn. It changed nothing, so it can be tried again. */
export class DatabaseBusy extends Error {
  readonly code = 'DATABASE_BUSY';

  constructor() {
    super(
      'The database is busy: something else has held its lock for too long',
    );
  }
}
