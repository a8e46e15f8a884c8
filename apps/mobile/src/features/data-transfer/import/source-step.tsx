import inboxTray from '@lobehub/fluent-emoji-3d/assets/1f4e5.webp';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileBox from 'lucide-react-native/icons/file-box';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui/banner';
import { Button, TextButton } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { NavigationHeader } from '../../../ui/headers';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { Tile } from '../../../ui/tile';
import { IllustratedHeader } from '../illustrated-header';
import type { ImportSource } from './use-import-source';

export function SourceStep({ source }: { source: ImportSource }): ReactNode {
  const { errorMessage, isReading, readHealthStore } = source;
  return (
    <Screen
      header={<NavigationHeader title="" />}
      footer={
        <>
          {errorMessage !== null && (
            <Column role="alert" aria-live="polite">
              <Banner
                icon={CircleAlert}
                tone="menstrual"
                message={`${errorMessage} Nothing was changed.`}
              />
            </Column>
          )}
          <Button
            label="Choose a file"
            icon={FolderOpen}
            isLoading={isReading}
            onPress={source.chooseFile}
          />
          {readHealthStore && (
            <TextButton
              label="Use periods from Apple Health"
              isDisabled={isReading}
              onPress={readHealthStore}
            />
          )}
        </>
      }
    >
      <IllustratedHeader
        illustration={inboxTray}
        title="Bring your history"
        hint="Past periods make predictions better from the first day. You'll see what will change before anything is saved."
      />
      <ListCard>
        <ListRow
          leading={<Tile tone="menstrual" icon={CalendarHeart} />}
          title="Clue, Flo or drip"
          subtitle="Export or request your data in that app. If its zip has a password, unzip it first."
        />
        <ListRow
          leading={<Tile tone="primary" icon={Table} />}
          title="A spreadsheet"
          subtitle="A CSV with a row for each period, and columns headed Start and End."
        />
        <ListRow
          leading={<Tile tone="luteal" icon={FileBox} />}
          title="An export from this app"
          subtitle="The zip brings back all your entries and photos."
        />
      </ListCard>
    </Screen>
  );
}
