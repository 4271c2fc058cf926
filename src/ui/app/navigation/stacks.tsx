import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ChooseNameScreen } from '@ui/features/auth/screens/ChooseNameScreen';
import { SignInScreen } from '@ui/features/auth/screens/SignInScreen';
import { VerifyCodeScreen } from '@ui/features/auth/screens/VerifyCodeScreen';
import { BalancesScreen } from '@ui/features/balances/screens/BalancesScreen';
import { FixtureScreen } from '@ui/features/fixture/screens/FixtureScreen';
import { CreateFixtureScreen } from '@ui/features/fixtureForm/screens/CreateFixtureScreen';
import { EditFixtureScreen } from '@ui/features/fixtureForm/screens/EditFixtureScreen';
import { GuestQrScreen } from '@ui/features/guests/screens/GuestQrScreen';
import { HomeScreen } from '@ui/features/home/screens/HomeScreen';
import { JoinScreen } from '@ui/features/join/screens/JoinScreen';
import { NotificationsScreen } from '@ui/features/notifications/screens/NotificationsScreen';
import { ProfileScreen } from '@ui/features/profile/screens/ProfileScreen';
import { ReminderLogScreen } from '@ui/features/reminders/screens/ReminderLogScreen';
import { EditPaymentDetailsScreen } from '@ui/features/settings/screens/EditPaymentDetailsScreen';
import { HandOverSquadScreen } from '@ui/features/settings/screens/HandOverSquadScreen';
import { SquadScreen } from '@ui/features/squad/screens/SquadScreen';
import { CreateSquadScreen } from '@ui/features/squadForm/screens/CreateSquadScreen';
import { EditSquadScreen } from '@ui/features/squadForm/screens/EditSquadScreen';

import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

const SCREEN_OPTIONS = { headerShown: false };
// Forms are not native modals, which iOS would present above the app's sheets and toasts.
const FORM_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function SignInStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </Stack.Navigator>
  );
}

export function NewUserStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="ChooseName" component={ChooseNameScreen} />
    </Stack.Navigator>
  );
}

export function MainStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Squad" component={SquadScreen} />
      <Stack.Screen name="Fixture" component={FixtureScreen} />
      <Stack.Screen name="HandOverSquad" component={HandOverSquadScreen} />
      <Stack.Screen name="Balances" component={BalancesScreen} />
      <Stack.Screen name="ReminderLog" component={ReminderLogScreen} />
      <Stack.Group screenOptions={FORM_OPTIONS}>
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="CreateSquad" component={CreateSquadScreen} />
        <Stack.Screen name="EditSquad" component={EditSquadScreen} />
        <Stack.Screen name="EditPaymentDetails" component={EditPaymentDetailsScreen} />
        <Stack.Screen name="CreateFixture" component={CreateFixtureScreen} />
        <Stack.Screen name="EditFixture" component={EditFixtureScreen} />
        <Stack.Screen name="GuestQr" component={GuestQrScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
