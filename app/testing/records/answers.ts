import {pulseOfAnswers} from '../standIn';
import {BRANCHES} from './branches';
import {clubInfo} from './club';
import {admission, pass} from './passes';
import {user} from './users';

/** A member with eight sessions at Medeu. */
export const usualAnswers = () => ({
  'GET /health': {status: 'ok'},
  'GET /club': clubInfo(),
  'GET /me': user(),
  'GET /me/pass': {pass: pass(), passes: [pass()], bookings: []},
  'GET /me/pulse': pulseOfAnswers,
  'GET /me/orders': [],
  'GET /me/checkins': {items: [], next: null},
  'GET /me/calendar': {trainings: [], attendedDates: []},
  'GET /me/next-training': {training: null},
  'GET /me/notifications': {items: [], reminders: []},
  'GET /branches': BRANCHES,
  'GET /branches/:id': ({id}) => ({
    ...BRANCHES.find(each => each.id === id),
    groups: [],
    coaches: [],
  }),
  'GET /branches/:id/products': [],
  'POST /auth/code': {retryAfterSec: 60},
  'POST /auth/verify': {
    token: 'token-aliya',
    isNew: false,
    roles: ['member'],
    user: user(),
  },
  'POST /auth/sign-out': {},
  'POST /me/notifications/read': {},
  'POST /checkins': admission(),
  'GET /attempts/:id': {admission: null, undone: false},
  'GET /checkins/:id': {undone: false},
});
