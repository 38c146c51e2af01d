import {DefaultTheme, NavigationContainer, useIsFocused} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo} from 'react';
import {Easing, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useDoubleTapGuard} from '../components/DoubleTapGuard';
import {OverlayHost} from '../components/OverlayHost';
import {CombineTextsProvider} from '../syncStatus/CombineTextsProvider';
import {SyncNoticeSheet} from '../syncStatus/SyncNoticeSheet';
import {ANIMATION_DURATION_MS, useTheme} from '../theme';
import {ROUTES} from './routes';

const Stack = createStackNavigator();

const TRANSITION = {animation: 'timing', config: {duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic)}};

const SCREEN_OPTIONS = {
  animation: 'slide_from_right',
  headerShown: false,
  transitionSpec: {open: TRANSITION, close: TRANSITION},
};

/** Covers a screen that is closing, so that nothing on it can be pressed during the transition. */
function ScreenLayout({children}) {
  const isFocused = useIsFocused();
  useDoubleTapGuard(isFocused);
  return (
    <>
      {children}
      {!isFocused && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </>
  );
}

function renderScreenLayout({children}) {
  return <ScreenLayout>{children}</ScreenLayout>;
}

function ScreenStack() {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator initialRouteName="ClientList" screenLayout={renderScreenLayout} screenOptions={SCREEN_OPTIONS}>
      {ROUTES.map(({name, component, getId, options}) => (
        <Stack.Screen
          key={name}
          name={name}
          getId={getId}
          component={component}
          options={isMotionReduced ? {...options, animation: 'none'} : options}
        />
      ))}
    </Stack.Navigator>
  );
}

/** The screens of a signed-in account. */
export function AccountNavigator() {
  const {dark, colors} = useTheme();
  const navigationTheme = useMemo(
    () => ({...DefaultTheme, dark, colors: {...DefaultTheme.colors, background: colors.background}}),
    [dark, colors],
  );
  return (
    <NavigationContainer theme={navigationTheme}>
      <OverlayHost>
        <CombineTextsProvider>
          <ScreenStack />
        </CombineTextsProvider>
        <SyncNoticeSheet />
      </OverlayHost>
    </NavigationContainer>
  );
}
