import type { CalendarDate, MealItem } from '@pcos/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { toast } from 'sonner-native';
import { useSyncStatus } from '../../../account/account-context';
import { useFormatter } from '../../../format/formatter';
import type { ViewfinderHandle } from '../../../services/camera';
import { useServices } from '../../../services/services-context';
import { isDisconnected } from '../../../sync/sync-status';
import { Banner } from '../../../ui/banner';
import { IconButton } from '../../../ui/button';
import { NavigationHeader } from '../../../ui/headers';
import { Screen } from '../../../ui/screen';
import { createStylesHook } from '../../../ui/theme';
import { RADII } from '../../../ui/tokens';
import { FoodSheet, NEW_ITEM_PAGE, SEARCH_PAGE, type FoodSheetPage } from '../foods/food-sheet';
import { CameraNotice } from './camera-notice';
import { CameraControls, NoCameraControls } from './capture-controls';
import { RecentMeals } from './recent-meals';
import { useCameraAccess } from './use-camera-access';
import { usePhotoMeal } from './use-photo-meal';

/** Leaves room for the first recent meals. */
const VIEWFINDER_HEIGHT_FRACTION = 0.42;
const OFFLINE_MESSAGE = "Offline. Photos are analysed when you're back, and search still works.";

interface MealCaptureProps {
  /** Set when the meal is backdated. */
  date: CalendarDate | undefined;
  onItemsChosen: (items: MealItem[]) => void;
}

export function MealCapture({ date, onItemsChosen }: MealCaptureProps): ReactNode {
  const styles = useStyles();
  const { camera } = useServices();
  const { formatDate } = useFormatter();
  const height = useWindowDimensions().height * VIEWFINDER_HEIGHT_FRACTION;
  const isOffline = isDisconnected(useSyncStatus());
  const { access, requestAccess, reportFailure } = useCameraAccess();
  const { capturePhoto, isCapturing, errorMessage } = usePhotoMeal(date);
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [sheetPage, setSheetPage] = useState<FoodSheetPage | null>(null);
  const markCameraReady = useCallback(() => setIsCameraReady(true), []);
  // A toast from the previous screen would cover the shutter.
  useEffect(() => void toast.dismiss(), []);

  const hasViewfinder = access === 'granted' || access === 'checking';
  const typeNutrients = { label: 'Type nutrients', onPress: () => setSheetPage(NEW_ITEM_PAGE) };
  const controlProps = {
    isCapturing,
    onPickPhoto: () => capturePhoto(camera.pickLibraryPhoto),
    onSearch: () => setSheetPage(SEARCH_PAGE),
  };
  const footer = hasViewfinder ? (
    <CameraControls
      {...controlProps}
      isCameraReady={isCameraReady}
      onTakePhoto={() => viewfinder.current && capturePhoto(viewfinder.current.takePhoto)}
    />
  ) : (
    <NoCameraControls {...controlProps} />
  );
  const header = (
    <NavigationHeader
      isModal
      title={date === undefined ? 'Log a meal' : `Meal for ${formatDate(date, 'long')}`}
      trailing={<IconButton {...typeNutrients} icon={PencilLine} />}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      {errorMessage && <Banner icon={ImageOff} tone="meal" message={errorMessage} />}
      {isOffline && <Banner icon={CloudOff} message={OFFLINE_MESSAGE} />}
      {hasViewfinder ? (
        <View style={[styles.viewfinder, { flexBasis: height }]}>
          {access === 'granted' && (
            <camera.Viewfinder ref={viewfinder} onReady={markCameraReady} onError={reportFailure} />
          )}
        </View>
      ) : (
        <CameraNotice access={access} onRequestAccess={requestAccess} />
      )}
      <RecentMeals onRepeat={onItemsChosen} />
      {sheetPage && (
        <FoodSheet
          initialPage={sheetPage}
          onSubmit={(item) => onItemsChosen([item])}
          onClose={() => setSheetPage(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewfinder: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
