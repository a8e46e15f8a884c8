import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import googleLogo from '../../assets/google-logo.svg';
import type { SignInButtonProps } from '../services/sign-in-provider';
import { Button } from './button';
import { SIZES } from './tokens';

export function GoogleButton({ onPress, isDisabled }: SignInButtonProps): ReactNode {
  const logoStyle = { width: SIZES.icon, height: SIZES.icon };
  return (
    <Button
      label="Continue with Google"
      variant="outlined"
      leading={<Image source={googleLogo} style={logoStyle} accessibilityLabel="" aria-hidden />}
      onPress={onPress}
      isDisabled={isDisabled}
    />
  );
}
