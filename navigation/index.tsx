import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import { FolderPickerScreen } from '../screens/FolderPickerScreen';
import type { AppTheme } from '../styles/theme';
import { TabNavigator } from './TabNavigator';
import type { RootParams } from './types';

const Root = createStackNavigator<RootParams>();

export function RootNavigator() {
  const { dark, palette } = useTheme<AppTheme>();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: palette.brandText,
        background: palette.page,
        card: palette.panel,
        text: palette.text,
        border: palette.line,
        notification: palette.error,
      },
    }),
    [dark, palette],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Root.Navigator screenOptions={{ headerShown: false }}>
        <Root.Screen name="Tabs" component={TabNavigator} />
        <Root.Screen
          name="FolderPicker"
          component={FolderPickerScreen}
          options={{ presentation: 'transparentModal', animation: 'fade', gestureEnabled: false }}
        />
      </Root.Navigator>
    </NavigationContainer>
  );
}
