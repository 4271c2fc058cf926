import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SquadTabParams = { Fixtures: undefined; Members: undefined; Settings: undefined };

export type StackParams = {
  SignIn: undefined;
  VerifyCode: { email: string };
  ChooseName: undefined;
  Home: undefined;
  Join: { code?: string } | undefined;
  Notifications: undefined;
  Profile: undefined;
  CreateSquad: undefined;
  Squad: { squadId: string } & NavigatorScreenParams<SquadTabParams>;
  EditSquad: { squadId: string };
  EditPaymentDetails: { squadId: string };
  HandOverSquad: { squadId: string };
  /** `playerId` is the `PlayerBalance` whose sheet is open. */
  Balances: { squadId: string; playerId?: string };
  CreateFixture: { squadId: string };
  Fixture: { fixtureId: string };
  EditFixture: { fixtureId: string };
  GuestQr: { fixtureId: string };
  ReminderLog: { fixtureId: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
