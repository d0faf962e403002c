// The server's floors, top first. Each entry may import only from the floors
// below its own, and the linter holds them to it. docs/server.md draws them.
module.exports = [
  ['cli.ts'],
  ['demo'],
  ['commands'],
  ['app.ts'],
  ['http', 'sweep', 'open-club.ts'],
  ['rules'],
  ['door'],
  ['orders', 'schedule'],
  ['groups', 'products', 'staff', 'door-codes'],
  ['bookings', 'coaches'],
  ['branches', 'passes', 'check-ins', 'sign-in'],
  ['users', 'notices', 'photos'],
  ['club.ts'],
  ['providers', 'live'],
  ['database', 'texts'],
  ['settings.ts', 'secrets.ts', 'turns.ts'],
  ['errors', 'escape.ts', 'threads.ts'],
];
