import type { Api } from '../http/mount';
import { accountRoutes } from './account';
import { childRoutes } from './children';
import { linkRoutes } from './links';
import { pageRoutes } from './pages';
import { teamGoalRoutes } from './teamGoals';
import { teamRoutes } from './teams';
import { teamWorkoutRoutes } from './teamWorkouts';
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
  accountRoutes,
  profileRoutes,
  goalRoutes,
  dayRoutes,
  targetRoutes,
  workoutRoutes,
  logRoutes,
  syncRoutes,
  catalogRoutes,
  linkRoutes,
  childRoutes,
  teamRoutes,
  teamWorkoutRoutes,
  pageRoutes,
  messageRoutes,
  billingRoutes,
  liveRoutes,
  mealPlanRoutes,
  reportRoutes,
  teamGoalRoutes,
];
