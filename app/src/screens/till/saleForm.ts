import {unlessBlank} from '@boxing-club/contract/blank-field';
import {
  amountField,
  dateField,
  failsWith,
  sessionsField,
} from '@boxing-club/contract/fields';
import {SaleInput} from '@boxing-club/contract/subjects/orders';
import * as z from 'zod';

/** A term left blank keeps the product's own value. */
export const SaleFields = SaleInput.extend({
  /** The number has a name already, so none is asked for. */
  named: z.boolean(),
  paper: z.boolean(),
  sessionsLeft: unlessBlank(sessionsField),
  endsAt: unlessBlank(dateField),
  amountKzt: unlessBlank(amountField),
}).refine(({named, firstName}) => named || firstName, {
  ...failsWith('required'),
  path: ['firstName'],
});

export type TypedSale = z.input<typeof SaleFields>;

/** What stays from one sale to the next, so that a stack of paper passes goes quickly. */
export type KeptChoices = Pick<TypedSale, 'productId' | 'paper' | 'note'>;

/** A paper pass was paid for in its day, so it adds nothing to the drawer unless told to. */
export const termsFor = (
  paper: boolean,
  note: string,
): Pick<
  TypedSale,
  'paper' | 'sessionsLeft' | 'endsAt' | 'amountKzt' | 'note'
> => ({
  paper,
  sessionsLeft: '',
  endsAt: '',
  amountKzt: paper ? '0' : '',
  note: paper ? note : '',
});
