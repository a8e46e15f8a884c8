import type { NativeStackNavigationOptions } from 'expo-router';

/** Screens draw their own header, from `ui/headers`. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** For a route whose content is a SheetFrame. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

/** For a task that rises over the tabs. A pushed screen, so that others can be pushed onto it. */
export const TASK_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
