import { ListCard } from '@pcos/mobile/src/ui/card';
import { ListRow } from '@pcos/mobile/src/ui/list-row';
import { Sheet, SheetBody } from '@pcos/mobile/src/ui/sheet';
import { toast } from 'sonner-native';

export const APPROVAL_DELAY_SECONDS = 15;

const CHOICES = [
  { choice: 'subscribe', title: 'Subscribe', subtitle: 'Nothing is charged' },
  {
    choice: 'ask_to_buy',
    title: 'Ask to Buy',
    subtitle: `Approved after ${APPROVAL_DELAY_SECONDS} seconds`,
  },
  { choice: 'fail', title: 'Fail', subtitle: 'The store cannot be reached' },
] as const;

type PurchaseChoice = (typeof CHOICES)[number]['choice'] | 'cancel';

/** Replaces the App Store's payment sheet. The app's toaster mounts it, inside the app's theme. */
export function showPurchaseSheet(): Promise<PurchaseChoice> {
  return new Promise((resolve) => {
    function closeSheet(choice: PurchaseChoice): void {
      toast.dismiss(toastId);
      resolve(choice);
    }

    const toastId = toast.custom(
      <Sheet title="Development store" onClose={() => closeSheet('cancel')}>
        <SheetBody>
          <ListCard>
            {CHOICES.map(({ choice, ...row }) => (
              <ListRow key={choice} {...row} onPress={() => closeSheet(choice)} />
            ))}
          </ListCard>
        </SheetBody>
      </Sheet>,
      { duration: Infinity },
    );
  });
}
