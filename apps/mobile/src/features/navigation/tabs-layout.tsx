import { Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Route from 'lucide-react-native/icons/route';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon';
import { useColors } from '../../ui/theme';
import { SPACING, TYPOGRAPHY } from '../../ui/tokens';

const TAB_BAR_HEIGHT = 62;

const TABS = [
  { name: 'index', title: 'Today', icon: Sun },
  { name: 'history', title: 'History', icon: CalendarDays },
  { name: 'patterns', title: 'Patterns', icon: ChartNoAxesColumn },
  { name: 'path', title: 'Path', icon: Route },
  { name: 'library', title: 'Library', icon: BookOpen },
];

export function TabsLayout(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: TYPOGRAPHY.tab,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: SPACING.xs,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon source={icon} size={24} color={focused ? 'primary' : 'textMuted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
