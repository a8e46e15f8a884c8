import demoAccounts from '@pcos/dev-server/demo/demo-accounts.json';
import { Button } from '@pcos/mobile/src/ui/button';
import { ListCard } from '@pcos/mobile/src/ui/card';
import { ListRow } from '@pcos/mobile/src/ui/list-row';
import { Sheet, SheetBody } from '@pcos/mobile/src/ui/sheet';
import { TextField } from '@pcos/mobile/src/ui/text-field';
import { useState, type ReactNode } from 'react';

/** Stands in for the provider's sign-in sheet. `onChoose` gets `null` when the user cancels. */
export function AccountChooser(props: { onChoose: (name: string | null) => void }): ReactNode {
  const [typedName, setTypedName] = useState('');
  const signInButton = (
    <Button
      label="Sign in"
      isDisabled={typedName.trim() === ''}
      onPress={() => props.onChoose(typedName.trim())}
    />
  );
  return (
    <Sheet title="Development sign-in" onClose={() => props.onChoose(null)}>
      <SheetBody footer={signInButton}>
        <ListCard>
          {demoAccounts.map(({ accountName, title, description }) => (
            <ListRow
              key={accountName}
              title={title}
              subtitle={description}
              onPress={() => props.onChoose(accountName)}
            />
          ))}
        </ListCard>
        <TextField
          label="Or any account name"
          value={typedName}
          onChangeText={setTypedName}
          autoCapitalize="none"
        />
      </SheetBody>
    </Sheet>
  );
}
