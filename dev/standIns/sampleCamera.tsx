import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';
import type { Device } from '../../src/services/device/device.types';
import type { CameraViewProps } from '../../src/services/device/views.types';
import { CameraFrame } from '../../src/shared/components/ui/CameraFrame';
import { toDataUri } from '../sample/canvas';
import { drawHouse, drawWallBox } from '../sample/pictures';
import type { Switchboard } from './switchboard';

const PHOTO_PATH = 'sample-camera/photo.png';

/** A camera that sees drawn houses. It switches itself on where the machine has no other. */
export function withSampleCamera(
  device: Device,
  switchboard: Switchboard,
): Device {
  const { camera, files, views } = device;
  const isOn = () => Boolean(switchboard.get().sampleCamera);
  let scenes = 0;

  function nextScene() {
    scenes += 1;
    return toDataUri((scenes % 2 ? drawHouse : drawWallBox)(scenes));
  }

  function SampleCameraView(props: CameraViewProps) {
    const [uri] = useState(nextScene);

    async function takePhoto() {
      await files.keep(uri, PHOTO_PATH);
      return (await files.uriOf(PHOTO_PATH)) ?? uri;
    }

    return (
      <CameraFrame {...props} state="ready" takePhoto={takePhoto}>
        <Image
          source={{ uri }}
          accessibilityLabel="Sample scene"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </CameraFrame>
    );
  }

  function CameraView(props: CameraViewProps) {
    const View = isOn() ? SampleCameraView : views.CameraView;
    return <View {...props} />;
  }

  return {
    ...device,
    views: { ...views, CameraView },
    camera: {
      ...camera,
      isAllowed: async () => isOn() || camera.isAllowed(),
      async requestAccess() {
        const access = isOn() ? 'granted' : await camera.requestAccess();
        if (access !== 'unavailable') {
          return access;
        }
        switchboard.turn('sampleCamera', true);
        return 'granted';
      },
    },
  };
}
