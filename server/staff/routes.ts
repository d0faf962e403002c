import {clubAdmin} from '../http/access';
import type {Routes} from '../http/route';
import {appointStaff, listStaff} from './staff';

export const staffRoutes: Routes = (route, {store}) => {
  route('GET /staff', clubAdmin, () => listStaff(store.read().db));

  route('PUT /staff', clubAdmin, ({body}) =>
    store.write(scope => appointStaff(scope, body)),
  );
};
