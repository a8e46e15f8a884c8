import {
  PROMPT_TITLE,
  PURCHASE_CHOICES,
  type PurchasePrompt,
} from '@pcos/dev-phone/purchase-prompt';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from '@pcos/mobile/src/ui/tokens';

export const showPurchaseDialog: PurchasePrompt = () =>
  new Promise((resolve) => {
    const dialog = document.createElement('dialog');
    dialog.style.cssText = `display: grid; gap: ${SPACING.sm}px; padding: ${SPACING.xl}px; border: 0;
      border-radius: ${RADII.card}px; font-family: ${TYPOGRAPHY.body.fontFamily}`;
    const buttons = PURCHASE_CHOICES.map(({ choice, title }) => {
      const button = Object.assign(document.createElement('button'), { textContent: title });
      button.style.cssText = `min-height: ${SIZES.touchTarget}px; padding: 0 ${SPACING.lg}px;
        border: 0; border-radius: ${RADII.pill}px; font: inherit`;
      button.onclick = () => {
        resolve(choice);
        dialog.close();
      };
      return button;
    });
    dialog.onclose = () => {
      resolve('cancel');
      dialog.remove();
    };
    dialog.append(PROMPT_TITLE, ...buttons);
    document.body.append(dialog);
    dialog.showModal();
  });
