import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** A refusal only lets the screen dim, so it is not reported. */
export function keepScreenAwake(): () => void {
  const activation = activateKeepAwakeAsync();
  activation.catch(noop);
  return () => void activation.then(() => deactivateKeepAwake()).catch(noop);
}
