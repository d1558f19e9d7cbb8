import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Template } from '@topoff/core/schemas/mealPlan';
import type { Occurrence, Workout } from '@topoff/core/schemas/workout';
import type { Focus } from '@topoff/core/staff/triage';

type OfAthlete = { athleteId: string };
type OfAthleteDay = OfAthlete & { date: string };
type OfTeam = { teamId: string };

export type TabParams = {
  Today: { date?: string } | undefined;
  Schedule: undefined;
  GoalsAndMessages: { segment?: 'goals' | 'messages' } | undefined;
  Roster: undefined;
  Teams: undefined;
  Messages: undefined;
  Settings: undefined;
};

export type StackParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };

  Tabs: NavigatorScreenParams<TabParams>;

  ProfileSetup: undefined;
  EditProfile: OfAthlete;
  Account: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  /** Opened `fromGate`, it goes back by itself once the team features are unlocked. */
  Store: { fromGate?: boolean } | undefined;

  /** A child's own Today, on a parent's phone. */
  ChildToday: OfAthlete & { date?: string };
  LogDrink: OfAthleteDay;

  /** Athlete view opens it `readOnly`, which also keeps the figures for a parent who may log. */
  MealDetail: OfAthleteDay & { slotKey: string; readOnly?: boolean };
  MyFoods: OfAthlete;

  /** An athlete's calendar, for an adult. */
  AthleteSchedule: OfAthlete;
  AddWorkout: OfAthlete & { date?: string };
  EditWorkout: { workout: Workout };
  Routine: OfAthlete;
  SweatTest: OfAthlete;

  /** Without an athlete: oneself, or all of a parent's children. */
  Packing: Partial<OfAthlete> | undefined;
  Shopping: Partial<OfAthlete> | undefined;

  Links: undefined;
  AddChild: undefined;
  Child: OfAthlete;

  AthleteView: OfAthlete & { date?: string };
  Progress: OfAthlete;

  Team: OfTeam & { segment?: 'overview' | 'schedule' | 'members'; date?: string };
  TeamStaff: OfTeam;
  TeamWorkout: OfTeam & { workoutId: string };
  TeamWorkoutForm: OfTeam & { date: string; editing?: Occurrence };
  TeamWeek: OfTeam;
  Export: OfTeam | OfAthlete;

  SetGoal: OfTeam | OfAthlete;
  /** `topic` chooses a ready-made text. */
  Compose: { athleteIds?: string[]; teamId?: string; topic?: Focus } | undefined;
  SentMessage: { messageId: string };

  AssignMeals: OfAthleteDay;
  Templates: undefined;
  /** Without an `id`, a new template that starts from whatever is given. */
  EditTemplate: Partial<Template> | undefined;
  AssignTemplates: OfTeam | { athleteIds: string[] };
  /** `date` is the first day to show the change on. */
  Adjustments: OfAthlete & { date?: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
