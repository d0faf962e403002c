import {MEDEU} from './branches';

export const user = (fields = {}) => ({
  id: 'aliya',
  phone: '+77010000001',
  firstName: 'Әлия',
  lastName: 'Сынақ',
  birthDate: '1995-05-17',
  gender: 'f',
  homeBranchId: MEDEU.id,
  roles: ['member'],
  staffBranchIds: [],
  coachId: null,
  remindersOn: true,
  createdAt: '2030-01-01T00:00:00.000Z',
  consentAt: '2030-01-01T00:00:00.000Z',
  ...fields,
});
