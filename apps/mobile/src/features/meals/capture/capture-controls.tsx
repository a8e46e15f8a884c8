import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Button } from '../../../ui/button';
import type { IconSource } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStylesHook, useColors } from '../../../ui/theme';
import { Tile } from '../../../ui/tile';
import { RADII, REDUCED_FONT_SCALE, SPACING } from '../../../ui/tokens';
import { Touchable, type TouchableProps } from '../../../ui/touchable';

const SHUTTER_SIZE = 76;
const SHUTTER_RING_WIDTH = 3;
const LIBRARY_LABEL = 'Choose a photo';
const SEARCH_LABEL = 'Search foods';

interface ControlsProps {
  isCapturing: boolean;
  onPickPhoto: () => void;
  onSearch: () => void;
}

function SideControl(props: TouchableProps & { title: string; icon: IconSource }): ReactNode {
  const { title, icon, ...touchableProps } = props;
  return (
    <Touchable {...touchableProps} style={useStyles().side}>
      <Column gap="xs" align="center">
        <Tile tone="meal" icon={icon} size={48} />
        <Text variant="captionStrong" maxFontSizeMultiplier={REDUCED_FONT_SCALE}>
          {title}
        </Text>
      </Column>
    </Touchable>
  );
}

export function CameraControls(
  props: ControlsProps & { isCameraReady: boolean; onTakePhoto: () => void },
): ReactNode {
  const { isCapturing } = props;
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row gap="none">
      <SideControl
        title="Library"
        label={LIBRARY_LABEL}
        icon={Images}
        isDisabled={isCapturing}
        onPress={props.onPickPhoto}
      />
      <Touchable
        label="Take photo"
        isDisabled={!props.isCameraReady || isCapturing}
        onPress={props.onTakePhoto}
        style={styles.shutter}
      >
        <View style={styles.shutterFill}>
          {isCapturing && <ActivityIndicator color={colors.onPrimary} aria-hidden />}
        </View>
      </Touchable>
      <SideControl
        title="Search"
        label={SEARCH_LABEL}
        icon={Search}
        isDisabled={isCapturing}
        onPress={props.onSearch}
      />
    </Row>
  );
}

export function NoCameraControls({ isCapturing, onPickPhoto, onSearch }: ControlsProps): ReactNode {
  return (
    <>
      <Button
        label={LIBRARY_LABEL}
        icon={Images}
        variant="outlined"
        isLoading={isCapturing}
        onPress={onPickPhoto}
      />
      <Button label={SEARCH_LABEL} icon={Search} isDisabled={isCapturing} onPress={onSearch} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  side: { flex: 1 },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: SHUTTER_RING_WIDTH,
    borderColor: colors.primary,
  },
  shutterFill: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
