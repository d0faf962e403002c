import {appointStaff, listStaff} from '../../staff/staff';
import {clubAdmin} from '../access';
import type {Routes} from '../route';

export const staffRoutes: Routes = (route, {store}) => {
  route('GET /staff', clubAdmin, () => listStaff(store.read().db));

  route('PUT /staff', clubAdmin, ({body}) =>
    store.write(scope => appointStaff(scope, body)),
  );
};
