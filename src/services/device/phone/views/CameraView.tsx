import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  type TorchMode,
} from 'react-native-vision-camera';
import { CameraFrame } from '../../../../shared/components/ui/CameraFrame';
import type { CameraViewProps } from '../../views.types';
import { watchIsInFront } from '../lifecycle';
import { toUri } from '../paths';

// iOS would choose HEIC. Five megapixels leave room for the shrinking, and are quick to take.
const PHOTO_OUTPUT = {
  containerFormat: 'jpeg',
  targetResolution: CommonResolutions.QHD_4_3,
} as const;

export function CameraView({ onCapture, onClose }: CameraViewProps) {
  const device = useCameraDevice('back');
  const output = usePhotoOutput(PHOTO_OUTPUT);
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );
  const [isInFront, setIsInFront] = useState(true);
  // Unset until the user asks, because Android refuses even "off" before the camera runs.
  const [torchMode, setTorchMode] = useState<TorchMode>();

  useEffect(() => watchIsInFront(setIsInFront), []);

  async function takePhoto() {
    const { filePath } = await output.capturePhotoToFile({}, {});
    return toUri(filePath);
  }

  function handleStopped() {
    setTorchMode(undefined);
    setState(current => (current === 'ready' ? 'starting' : current));
  }

  const torch = {
    isOn: torchMode === 'on',
    onChange: (isOn: boolean) => setTorchMode(isOn ? 'on' : 'off'),
  };

  return (
    <CameraFrame
      state={state}
      torch={device?.hasTorch && state === 'ready' ? torch : undefined}
      takePhoto={takePhoto}
      onCapture={onCapture}
      onClose={onClose}
    >
      {device && (
        <Camera
          enableNativeTapToFocusGesture
          enableNativeZoomGesture
          device={device}
          outputs={[output]}
          isActive={isInFront}
          torchMode={torchMode}
          resizeMode="contain"
          // The default surface on Android is drawn apart from the views laid over it.
          implementationMode="compatible"
          style={StyleSheet.absoluteFill}
          onStarted={() => setState('ready')}
          onStopped={handleStopped}
          onError={() => setState('failed')}
        />
      )}
    </CameraFrame>
  );
}
