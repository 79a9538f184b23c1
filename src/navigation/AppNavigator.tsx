import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { TAB_BAR_HEIGHT, useAppTheme } from '../theme/theme';
import { TabStack } from './TabStack';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = [
  { name: 'HomeTab', rootScreen: 'Home', icon: 'home' },
  { name: 'RoutesTab', rootScreen: 'Routes', icon: 'map' },
  { name: 'CalculationsTab', rootScreen: 'Calculations', icon: 'calculator-variant' },
  { name: 'SettingsTab', rootScreen: 'Settings', icon: 'cog' },
] as const;

function useNavigationTheme(): Theme {
  const { dark, tokens } = useAppTheme();
  return useMemo(() => {
    const { background, card, text, border, onTonal: primary, danger: notification } = tokens;
    const colors = { primary, background, card, text, border, notification };
    return { ...DefaultTheme, dark, colors };
  }, [dark, tokens]);
}

export function AppNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        {TABS.map(({ name, rootScreen, icon }) => (
          <Tab.Screen
            key={name}
            name={name}
            options={{
              tabBarAccessibilityLabel: t(`tabs.${name}`),
              tabBarLabel: ({ focused }) => (
                <AppText
                  variant="badge"
                  color={focused ? 'onTonal' : 'textMuted'}
                  maxFontSizeMultiplier={1.1}
                >
                  {t(`tabs.${name}`)}
                </AppText>
              ),
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  color={focused ? 'onTonal' : 'textMuted'}
                  size={24}
                />
              ),
            }}
          >
            {() => <TabStack rootScreen={rootScreen} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}
