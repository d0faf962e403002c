import {createOnce} from '../../database/attempts';
import {
  addStaff,
  appointStaff,
  editStaff,
  listStaff,
  staffMember,
} from '../../staff/staff';
import {clubAdmin} from '../access';
import type {Routes} from '../route';

export const staffRoutes: Routes = (route, {store}) => {
  route('GET /staff', clubAdmin, () => listStaff(store.read().db));

  route('POST /staff', clubAdmin, call =>
    store.write(async scope => {
      // Not revised: a number that was mistyped has its roles by now, and the owner must hear of it.
      const userId = await createOnce(scope, call, {
        kind: 'staff',
        create: async input => (await addStaff(scope, input)).userId,
      });
      return staffMember(scope.db, userId);
    }),
  );

  route('PATCH /staff/:id', clubAdmin, ({params, body}) =>
    store.write(({db}) => editStaff(db, params.id, body)),
  );

  route('PUT /staff', clubAdmin, ({body}) =>
    store.write(scope => appointStaff(scope, body)),
  );
};
