import { AccountScreen } from '../screens/account/AccountScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { AdjustmentsScreen } from '../screens/adjustments/AdjustmentsScreen';
import { AthleteViewScreen } from '../screens/athlete/AthleteViewScreen';
import { LogDrinkScreen } from '../screens/drinks/LogDrinkScreen';
import { SetGoalScreen } from '../screens/goals/SetGoalScreen';
import { ComposeScreen } from '../screens/messages/ComposeScreen';
import { SentMessageScreen } from '../screens/messages/SentMessageScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { AddChildScreen } from '../screens/profile/AddChildScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { RoutineScreen } from '../screens/routine/RoutineScreen';
import { SweatTestScreen } from '../screens/routine/SweatTestScreen';
import { AddWorkoutScreen } from '../screens/schedule/AddWorkoutScreen';
import { AthleteScheduleScreen } from '../screens/schedule/AthleteScheduleScreen';
import { EditWorkoutScreen } from '../screens/schedule/EditWorkoutScreen';
import { ExportScreen } from '../screens/reports/ExportScreen';
import { TeamWeekScreen } from '../screens/reports/TeamWeekScreen';
import { StoreScreen } from '../screens/store/StoreScreen';
import { TeamScreen } from '../screens/teams/TeamScreen';
import { TeamStaffScreen } from '../screens/teams/TeamStaffScreen';
import { TeamWorkoutScreen } from '../screens/teams/TeamWorkoutScreen';
import { TeamWorkoutFormScreen } from '../screens/teams/TeamWorkoutFormScreen';
import { ChildTodayScreen } from '../screens/today/ChildTodayScreen';
import { AssignMealsScreen } from '../screens/mealPlans/AssignMealsScreen';
import { AssignTemplatesScreen } from '../screens/mealPlans/AssignTemplatesScreen';
import { EditTemplateScreen } from '../screens/mealPlans/EditTemplateScreen';
import { TemplatesScreen } from '../screens/mealPlans/TemplatesScreen';
import { MealDetailScreen } from '../screens/meals/MealDetailScreen';
import { MyFoodsScreen } from '../screens/myFoods/MyFoodsScreen';
import { ChildScreen } from '../screens/family/ChildScreen';
import { LinksScreen } from '../screens/links/LinksScreen';
import { PackingScreen } from '../screens/prep/PackingScreen';
import { ShoppingScreen } from '../screens/prep/ShoppingScreen';
import { RoleTabs } from './RoleTabs';
import { RootStack } from './stack';

// Metro runs a module when its export is first used, so with `getComponent` a screen's code waits
// until the screen is opened.
export const signedInScreens = (
  <>
    <RootStack.Screen name="Tabs" getComponent={() => RoleTabs} />

    {/* The day */}
    <RootStack.Screen name="ChildToday" getComponent={() => ChildTodayScreen} />
    <RootStack.Screen name="LogDrink" getComponent={() => LogDrinkScreen} />

    {/* Food */}
    <RootStack.Screen name="MealDetail" getComponent={() => MealDetailScreen} />
    <RootStack.Screen name="MyFoods" getComponent={() => MyFoodsScreen} />

    {/* Training */}
    <RootStack.Screen name="AthleteSchedule" getComponent={() => AthleteScheduleScreen} />
    <RootStack.Screen name="AddWorkout" getComponent={() => AddWorkoutScreen} />
    <RootStack.Screen name="EditWorkout" getComponent={() => EditWorkoutScreen} />
    <RootStack.Screen name="Routine" getComponent={() => RoutineScreen} />
    <RootStack.Screen name="SweatTest" getComponent={() => SweatTestScreen} />

    {/* Goals and messages */}
    <RootStack.Screen name="SetGoal" getComponent={() => SetGoalScreen} />
    <RootStack.Screen name="Compose" getComponent={() => ComposeScreen} />
    <RootStack.Screen name="SentMessage" getComponent={() => SentMessageScreen} />

    {/* Following athletes */}
    <RootStack.Screen name="AthleteView" getComponent={() => AthleteViewScreen} />
    <RootStack.Screen name="Progress" getComponent={() => ProgressScreen} />

    {/* Teams */}
    <RootStack.Screen name="Team" getComponent={() => TeamScreen} />
    <RootStack.Screen name="TeamStaff" getComponent={() => TeamStaffScreen} />
    <RootStack.Screen name="TeamWorkout" getComponent={() => TeamWorkoutScreen} />
    <RootStack.Screen name="TeamWorkoutForm" getComponent={() => TeamWorkoutFormScreen} />
    <RootStack.Screen name="TeamWeek" getComponent={() => TeamWeekScreen} />
    <RootStack.Screen name="Export" getComponent={() => ExportScreen} />
    <RootStack.Screen name="Store" getComponent={() => StoreScreen} />

    {/* Meal plans */}
    <RootStack.Screen name="AssignMeals" getComponent={() => AssignMealsScreen} />
    <RootStack.Screen name="Templates" getComponent={() => TemplatesScreen} />
    <RootStack.Screen name="EditTemplate" getComponent={() => EditTemplateScreen} />
    <RootStack.Screen name="AssignTemplates" getComponent={() => AssignTemplatesScreen} />
    <RootStack.Screen name="Adjustments" getComponent={() => AdjustmentsScreen} />

    {/* Links and family */}
    <RootStack.Screen name="Links" getComponent={() => LinksScreen} />
    <RootStack.Screen name="Child" getComponent={() => ChildScreen} />
    <RootStack.Screen name="Packing" getComponent={() => PackingScreen} />
    <RootStack.Screen name="Shopping" getComponent={() => ShoppingScreen} />

    {/* Profile and account */}
    <RootStack.Screen name="EditProfile" getComponent={() => EditProfileScreen} />
    <RootStack.Screen name="AddChild" getComponent={() => AddChildScreen} />
    <RootStack.Screen name="Account" getComponent={() => AccountScreen} />
    <RootStack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
    <RootStack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
  </>
);
