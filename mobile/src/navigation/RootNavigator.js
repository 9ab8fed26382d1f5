// One set of screens per stage: signed out, without a profile, without a studio, in a studio.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import mapValues from 'lodash/mapValues';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { colors } from '../config/theme';
import { useAccountRefresh, useSignOutDelivery } from '../hooks/accounts/useAccount';
import { ProfileScreen } from '../screens/accounts/ProfileScreen';
import { SignInScreen } from '../screens/accounts/SignInScreen';
import { StudioSetupScreen } from '../screens/accounts/StudioSetupScreen';
import { selectStage } from '../store/session';
import { HomeTabs } from './HomeTabs';
import { STUDIO_SCREENS, TABS } from './subjects';
import { useQuestionExpiry } from './useQuestionExpiry';

const STAGES = {
  signedOut: { SignIn: { path: 'sign-in', component: SignInScreen } },
  withoutProfile: { Profile: { path: 'profile', component: ProfileScreen } },
  withoutStudio: { StudioSetup: { path: 'studio-setup', component: StudioSetupScreen } },
  inStudio: {
    Home: {
      component: HomeTabs,
      screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])),
    },
    ...STUDIO_SCREENS,
  },
};

const linkingFor = screens => ({
  prefixes: [],
  config: {
    path: 'app',
    // A screen opened by its URL still has Home to go back to.
    initialRouteName: Object.keys(screens)[0],
    screens: mapValues(screens, ({ component, ...link }) => link),
  },
});

const LINKING = mapValues(STAGES, linkingFor);
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const Stack = createStackNavigator();

export function RootNavigator() {
  const { t } = useTranslation();
  const stage = useSelector(selectStage);
  const container = useRef(null);
  const expireQuestion = useQuestionExpiry(container);
  useAccountRefresh();
  useSignOutDelivery();
  return (
    // The page title never names a patient: browsers keep it in their history.
    <NavigationContainer
      key={stage}
      ref={container}
      onStateChange={expireQuestion}
      theme={THEME}
      linking={LINKING[stage]}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(STAGES[stage]).map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
