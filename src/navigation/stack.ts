import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParams } from './params';

export const RootStack = createNativeStackNavigator<StackParams>();
