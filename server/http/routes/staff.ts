import {addStaff, appointStaff, editStaff, listStaff} from '../../staff/staff';
import {clubAdmin} from '../access';
import type {Routes} from '../route';

export const staffRoutes: Routes = (route, {store}) => {
  route('GET /staff', clubAdmin, () => listStaff(store.read().db));

  route('POST /staff', clubAdmin, ({body}) =>
    store.write(scope => addStaff(scope, body)),
  );

  route('PATCH /staff/:id', clubAdmin, ({params, body}) =>
    store.write(({db}) => editStaff(db, params.id, body)),
  );

  route('PUT /staff', clubAdmin, ({body}) =>
    store.write(scope => appointStaff(scope, body)),
  );
};
