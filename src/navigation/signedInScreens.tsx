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

export const signedInScreens = (
  <>
    <RootStack.Screen name="Tabs" component={RoleTabs} />

    {/* The day */}
    <RootStack.Screen name="ChildToday" component={ChildTodayScreen} />
    <RootStack.Screen name="LogDrink" component={LogDrinkScreen} />

    {/* Food */}
    <RootStack.Screen name="MealDetail" component={MealDetailScreen} />
    <RootStack.Screen name="MyFoods" component={MyFoodsScreen} />

    {/* Training */}
    <RootStack.Screen name="AthleteSchedule" component={AthleteScheduleScreen} />
    <RootStack.Screen name="AddWorkout" component={AddWorkoutScreen} />
    <RootStack.Screen name="EditWorkout" component={EditWorkoutScreen} />
    <RootStack.Screen name="Routine" component={RoutineScreen} />
    <RootStack.Screen name="SweatTest" component={SweatTestScreen} />

    {/* Goals and messages */}
    <RootStack.Screen name="SetGoal" component={SetGoalScreen} />
    <RootStack.Screen name="Compose" component={ComposeScreen} />
    <RootStack.Screen name="SentMessage" component={SentMessageScreen} />

    {/* Following athletes */}
    <RootStack.Screen name="AthleteView" component={AthleteViewScreen} />
    <RootStack.Screen name="Progress" component={ProgressScreen} />

    {/* Teams */}
    <RootStack.Screen name="Team" component={TeamScreen} />
    <RootStack.Screen name="TeamStaff" component={TeamStaffScreen} />
    <RootStack.Screen name="TeamWorkout" component={TeamWorkoutScreen} />
    <RootStack.Screen name="TeamWorkoutForm" component={TeamWorkoutFormScreen} />
    <RootStack.Screen name="TeamWeek" component={TeamWeekScreen} />
    <RootStack.Screen name="Export" component={ExportScreen} />
    <RootStack.Screen name="Store" component={StoreScreen} />

    {/* Meal plans */}
    <RootStack.Screen name="AssignMeals" component={AssignMealsScreen} />
    <RootStack.Screen name="Templates" component={TemplatesScreen} />
    <RootStack.Screen name="EditTemplate" component={EditTemplateScreen} />
    <RootStack.Screen name="AssignTemplates" component={AssignTemplatesScreen} />
    <RootStack.Screen name="Adjustments" component={AdjustmentsScreen} />

    {/* Links and family */}
    <RootStack.Screen name="Links" component={LinksScreen} />
    <RootStack.Screen name="Child" component={ChildScreen} />
    <RootStack.Screen name="Packing" component={PackingScreen} />
    <RootStack.Screen name="Shopping" component={ShoppingScreen} />

    {/* Profile and account */}
    <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
    <RootStack.Screen name="AddChild" component={AddChildScreen} />
    <RootStack.Screen name="Account" component={AccountScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
  </>
);
