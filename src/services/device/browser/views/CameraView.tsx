import { useEffect, useRef, useState, type CSSProperties } from 'react';
import { CameraFrame } from '../../../../shared/components/ui/CameraFrame';
import type { CameraViewProps } from '../../views.types';
import { startStream, stopStream, toJpeg } from '../camera';
import { reportUnreadable, type LooseFiles } from '../looseFiles';

/** Nearly lossless, because the photo is compressed again when it is kept. */
const CAPTURE_QUALITY = 0.95;

function useViewfinder() {
  const video = useRef<HTMLVideoElement>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );
  const [track, setTrack] = useState<MediaStreamTrack>();

  useEffect(() => {
    let isWanted = true;
    const starting = startStream();
    starting.then(
      stream => {
        const [camera] = stream.getVideoTracks();
        if (isWanted && video.current && camera) {
          camera.onended = () => setState('failed');
          video.current.onplaying = () => setState('ready');
          video.current.srcObject = stream;
          setTrack(camera);
        }
      },
      () => setState('failed'),
    );
    return () => {
      isWanted = false;
      starting.then(stopStream, () => {});
    };
  }, []);

  return { video, state, track };
}

function useTorch(track: MediaStreamTrack | undefined) {
  const [isOn, setIsOn] = useState(false);
  if (!track || !Reflect.get(track.getCapabilities(), 'torch')) {
    return undefined;
  }
  const onChange = (torch: boolean) =>
    track
      .applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] })
      .then(
        () => setIsOn(torch),
        () => setIsOn(false),
      );
  return { isOn, onChange };
}

export function createCameraView(looseFiles: LooseFiles) {
  return function CameraView(props: CameraViewProps) {
    const { video, state, track } = useViewfinder();
    const torch = useTorch(track);
    const takePhoto = async () =>
      looseFiles.add(
        await toJpeg(video.current ?? reportUnreadable(), CAPTURE_QUALITY),
      );

    return (
      <CameraFrame {...props} state={state} torch={torch} takePhoto={takePhoto}>
        <video
          ref={video}
          aria-hidden
          autoPlay
          muted
          playsInline
          style={VIDEO}
        />
      </CameraFrame>
    );
  };
}

const VIDEO: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};
