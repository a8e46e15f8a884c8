import { Alert } from 'react-native';

export const APPROVAL_DELAY_SECONDS = 15;
export const PROMPT_TITLE = 'Development store';

export const PURCHASE_CHOICES = [
  { choice: 'subscribe', title: 'Subscribe, free of charge' },
  { choice: 'ask_to_buy', title: `Ask to Buy, approved in ${APPROVAL_DELAY_SECONDS} s` },
  { choice: 'fail', title: 'Fail to reach the store' },
  { choice: 'cancel', title: 'Cancel' },
] as const;

/** Replaces the App Store's payment sheet. */
export type PurchasePrompt = () => Promise<(typeof PURCHASE_CHOICES)[number]['choice']>;

export const showPurchaseAlert: PurchasePrompt = () =>
  new Promise((resolve) => {
    const buttons = PURCHASE_CHOICES.map(({ choice, title }) => ({
      text: title,
      onPress: () => resolve(choice),
    }));
    // Android shows only the first three buttons, and cancels with a tap outside.
    Alert.alert(PROMPT_TITLE, undefined, buttons, {
      cancelable: true,
      onDismiss: () => resolve('cancel'),
    });
  });
