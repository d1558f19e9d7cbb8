import type { Api } from '../http/mount';
import { authRoutes } from './auth';
import { healthRoutes } from './health';
import { profileRoutes } from './profile';

export const ROUTE_GROUPS: ((api: Api) => void | Promise<void>)[] = [
  // The OpenAPI document lists them in this order.
  healthRoutes,
  authRoutes,
  profileRoutes,
];
