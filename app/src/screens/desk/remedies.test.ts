import {order} from '../../../testing/records/orders';
import {pass} from '../../../testing/records/passes';
import {remediesFor} from './remedies';

const TODAY = '2031-06-02';
const LIVE = pass({endsAt: TODAY});
const ENDED = pass({endsAt: '2031-06-01'});
const CASH = order({method: 'cash'});
const KASPI = order({method: 'mobile'});

test.each([
  ['no_valid_pass', [], [], ['sell']],
  ['no_valid_pass', [], [KASPI, CASH], ['takeCash']],
  ['no_valid_pass', [], [KASPI], ['sell']],
  ['no_valid_pass', [ENDED], [], ['sell', 'correct']],
  ['no_valid_pass', [{...LIVE, status: 'cancelled'}], [], ['sell']],
  ['no_valid_pass', [ENDED, LIVE], [CASH], ['checkIn']],
  ['wrong_branch', [], [], ['sell']],
  ['code_invalid', [LIVE], [], ['checkIn']],
  ['code_invalid', [], [], ['sell', 'checkIn']],
  ['branch_closed', [LIVE], [], ['checkIn']],
  ['already_checked_in', [LIVE], [], []],
])('case %#: %s leads to its remedies', (reason, passes, orders, kinds) => {
  expect(
    remediesFor({reason, passes, orders}, TODAY).map(({kind}) => kind),
  ).toEqual(kinds);
});
