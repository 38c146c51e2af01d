import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo} from 'react';
import {Easing} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {usePurchaseRecovery} from '../billing/usePurchaseRecovery';
import {DiscardedWorkSheet} from '../syncStatus/DiscardedWorkSheet';
import {OverlayHost} from '../components/OverlayHost';
import {ANIMATION_DURATION_MS, useTheme} from '../theme';
import {ROUTES} from './routes';
import {ScreenLayout} from './ScreenLayout';

const Stack = createStackNavigator();

const TRANSITION = {animation: 'timing', config: {duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic)}};

const SCREEN_OPTIONS = {
  animation: 'slide_from_right',
  cardStyle: {flex: 1},
  headerShown: false,
  transitionSpec: {open: TRANSITION, close: TRANSITION},
};

function renderScreenLayout({children}) {
  return <ScreenLayout>{children}</ScreenLayout>;
}

function ScreenStack() {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator initialRouteName="ClientList" screenLayout={renderScreenLayout} screenOptions={SCREEN_OPTIONS}>
      {ROUTES.map(({name, component, options}) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={isMotionReduced ? {...options, animation: 'none'} : options}
        />
      ))}
    </Stack.Navigator>
  );
}

/** The screens of a signed-in account. */
export function AccountNavigator() {
  usePurchaseRecovery();
  const {dark, colors} = useTheme();
  const navigationTheme = useMemo(
    () => ({...DefaultTheme, dark, colors: {...DefaultTheme.colors, background: colors.background}}),
    [dark, colors],
  );
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{enabled: false}}>
      <OverlayHost>
        <ScreenStack />
        <DiscardedWorkSheet />
      </OverlayHost>
    </NavigationContainer>
  );
}
