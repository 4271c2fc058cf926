import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, use } from 'react';

import { useCurrentUser } from '@data/queries/currentUser';
import { UserSessionContext } from '@data/session/context';
import { usePlatform } from '@platform/context';
import { PushPermissionSheet } from '@ui/features/notifications/components/PushPermissionSheet';
import { SyncProblemSheets } from '@ui/features/sync/components/SyncProblemSheets';
import { SheetHost } from '@ui/shared/components';
import { colors } from '@ui/shared/theme';

import { MainStack, NewUserStack, SignInStack } from './stacks';
import type { StackParams } from './types';
import { useLinkingOptions } from './useLinkingOptions';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background, primary: colors.primary },
};

type ContainerProps = { linking?: LinkingOptions<StackParams>; children: ReactNode };

function Container({ linking, children }: ContainerProps): ReactNode {
  const { splashScreen } = usePlatform();
  return (
    <NavigationContainer theme={THEME} linking={linking} onReady={splashScreen.hide}>
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}

function SignedInNavigation({ linking }: Pick<ContainerProps, 'linking'>): ReactNode {
  if (useCurrentUser().displayName === null) {
    return (
      <Container key="newUser">
        <NewUserStack />
      </Container>
    );
  }
  return (
    <Container key="main" linking={linking}>
      <MainStack />
      <PushPermissionSheet />
      <SyncProblemSheets />
    </Container>
  );
}

export function Navigation(): ReactNode {
  const linking = useLinkingOptions();
  if (use(UserSessionContext)) {
    return <SignedInNavigation linking={linking} />;
  }
  return (
    <Container>
      <SignInStack />
    </Container>
  );
}
