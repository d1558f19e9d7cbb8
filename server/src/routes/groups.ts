import type { Api } from '../http/mount';
import { authRoutes } from './auth';
import { billingRoutes } from './billing';
import { catalogRoutes } from './catalog';
import { liveRoutes } from './live';
import { mealPlanRoutes } from './mealPlans';
import { messageRoutes } from './messages';
import { reportRoutes } from './reports';
import { syncRoutes } from './sync';
import { logRoutes } from './logs';
import { workoutRoutes } from './workouts';
import { targetRoutes } from './targets';
import { dayRoutes } from './days';
import { goalRoutes } from './goals';
import { healthRoutes } from './health';
import { profileRoutes } from './profile';

export const ROUTE_GROUPS: ((api: Api) => void | Promise<void>)[] = [
  // The OpenAPI document lists them in this order.
  healthRoutes,
  authRoutes,
  profileRoutes,
  goalRoutes,
  dayRoutes,
  targetRoutes,
  workoutRoutes,
  logRoutes,
  syncRoutes,
  catalogRoutes,
  messageRoutes,
  billingRoutes,
  liveRoutes,
  mealPlanRoutes,
  reportRoutes,
];
