// Everything that moves money or sessions, as steps for a property test.
import {
  DAY,
  HOUR,
  MINUTE,
  SECOND,
  clubDate,
  shiftDate,
} from '@boxing-club/contract/club-time';
import fc from 'fast-check';
import {about, type Answer} from './client';
import type {TestClub} from './test-club';

const WEIGHTS = {
  sell: 4,
  order: 2,
  link: 3,
  tryAgain: 2,
  confirm: 2,
  dropOrder: 1,
  provider: 4,
  outage: 1,
  scan: 10,
  desk: 1,
  paper: 2,
  list: 2,
  undo: 3,
  book: 8,
  accept: 4,
  decline: 2,
  cancel: 2,
  correct: 1,
  void: 1,
  wait: 9,
  jump: 1,
};

export const moneyStep = fc.record({
  act: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([act, weight]) =>
      Array<string>(weight).fill(act),
    ),
  ),
  /** Mostly the first branch, so that acts meet. */
  place: fc.constantFrom(0, 0, 0, 1),
  choice: fc.noBias(fc.nat(59)),
  /** Its reply was lost, so the same request goes again. */
  twice: fc.boolean(),
});

/** A member, and all that has been made for them. */
export async function moneyWorld(club: TestClub, places) {
  const member = await club.member();
  const made = {
    checkIns: [] as any[],
    bookings: [] as any[],
    orders: [] as any[],
  };
  const placeOf = ({branchId}) =>
    places.find(({branch}) => branch.id === branchId);
  let attempts = 0;

  /** Gives the request to send, if the step is one. */
  async function prepare({
    act,
    place,
    choice,
  }): Promise<(() => Promise<Answer>) | undefined> {
    const {branch, coach, products} = places[place];
    const among = options => options[choice % options.length];
    const recent = list => list.at(-1 - (choice % 2)) ?? list.at(-1);
    const [checkIn, booking, order] = [
      made.checkIns,
      made.bookings,
      made.orders,
    ].map(recent);
    const pass = among((await member.call('GET /me/pass')).passes);
    const attemptId = `${member.id}-${++attempts}`;
    const productId = among(products).id;
    const manual = {userId: member.id, branchId: branch.id, attemptId};
    const send =
      (by, call, body?, thing = branch) =>
      () =>
        by.attempt(call, {...about(thing), body});
    const atDesk = (thing, call, body?) =>
      thing && send(placeOf(thing).branch.admin, call, body, thing);
    const iso = moment => new Date(moment).toISOString();

    switch (act) {
      case 'sell':
        return send(branch.admin, 'POST /branches/:id/passes', {
          phone: member.phone,
          productId,
          attemptId,
        });
      case 'order':
      case 'link':
        return send(member, 'POST /orders', {
          productId,
          method: act === 'link' ? 'mobile' : 'cash',
        });
      case 'tryAgain': {
        const last = made.orders.findLast(({method}) => method === 'mobile');
        club.advanceClock(200 * SECOND);
        return (
          last &&
          send(member, 'POST /orders', {
            productId: last.productId,
            method: 'mobile',
          })
        );
      }
      case 'confirm':
        return atDesk(
          made.orders.findLast(({method}) => method === 'cash'),
          'POST /orders/:id/confirm',
        );
      case 'dropOrder':
        return (
          order && send(member, 'POST /orders/:id/cancel', undefined, order)
        );
      case 'provider': {
        const payment = recent(
          made.orders
            .map(club.paymentOf)
            .filter(
              each => each && !['Processed', 'Error'].includes(each.status),
            ),
        );
        if (payment) {
          payment.status = among([
            'Processed',
            'Processed',
            'Processed',
            'Wait',
            'Error',
          ]);
        }
        return;
      }
      case 'outage':
        club.kaspi.down = !club.kaspi.down;
        return;
      case 'scan':
        return () => member.scan(branch, {attemptId});
      case 'desk':
        return send(branch.admin, 'POST /checkins/manual', manual);
      case 'paper':
        return send(branch.admin, 'POST /checkins/manual', {
          ...manual,
          at: iso(club.now() - among([1, 3, 4, 20]) * HOUR),
        });
      case 'list':
        return (
          booking &&
          send(placeOf(booking).coach, 'POST /checkins/manual', {
            ...manual,
            branchId: booking.branchId,
            training: {
              kind: 'individual',
              id: booking.id,
              date: clubDate(Date.parse(booking.startsAt)),
            },
          })
        );
      case 'undo':
        return atDesk(checkIn, 'POST /checkins/:id/undo');
      case 'book':
        return send(member, 'POST /bookings', {
          coachId: coach.coachId,
          branchId: branch.id,
          startsAt: iso(
            (Math.floor(club.now() / HOUR) + among([3, 3, 4, 5, 24])) * HOUR,
          ),
        });
      case 'accept':
      case 'decline':
      case 'cancel':
        return (
          booking &&
          send(
            act === 'cancel' ? member : placeOf(booking).coach,
            `POST /bookings/:id/${act}`,
            undefined,
            booking,
          )
        );
      case 'correct':
        return atDesk(pass, 'PATCH /passes/:id', {
          sessionsLeft: choice % 5,
          endsAt: shiftDate(clubDate(club.now()), choice % 3),
          note: 'Сверка',
        });
      case 'void':
        return atDesk(pass, 'POST /passes/:id/cancel', {note: 'Возврат'});
      case 'wait':
        club.advanceClock(among([4, 40, 60, 120, 179, 180, 1440]) * MINUTE);
        return choice < 40 ? void (await club.sweep()) : undefined;
      case 'jump':
        await club.sweepAfter(30 * DAY);
        club.advanceClock(-30 * DAY);
        return void (await club.sweep());
    }
  }

  function remember(act: string, {status, body}: Answer): void {
    const list = body.checkIn
      ? made.checkIns
      : {
          book: made.bookings,
          order: made.orders,
          link: made.orders,
          tryAgain: made.orders,
        }[act];
    const thing = body.checkIn ?? body;
    if (status === 200 && list && !list.some(({id}) => id === thing.id)) {
      list.push(thing);
    }
  }

  return {member, made, prepare, remember};
}
