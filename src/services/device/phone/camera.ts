import {
  getDefaultCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import { PHOTO } from '../../../../domain/limits';
import type { Camera } from '../files.types';
import { explainCopyError, files } from './files';

const QUALITY_PERCENT = Math.round(PHOTO.jpegQuality * 100);
// The resizer applies a photo's own rotation tag.
const EXTRA_ROTATION = 0;
const INTO_CACHE = null;
const KEEPS_METADATA = false;

export const camera: Camera = {
  isAllowed: async () => VisionCamera.cameraPermissionStatus === 'authorized',

  // After one refusal Android's status still reads "not-determined", so the answer decides.
  async requestAccess() {
    if (!(await VisionCamera.requestCameraPermission())) {
      return 'refused';
    }
    return (await getDefaultCameraDevice('back')) ? 'granted' : 'unavailable';
  },

  async shrink(uri) {
    const photo = await ImageResizer.createResizedImage(
      uri,
      PHOTO.longestSide,
      PHOTO.longestSide,
      'JPEG',
      QUALITY_PERCENT,
      EXTRA_ROTATION,
      INTO_CACHE,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    ).catch(async error => {
      throw await explainCopyError(error);
    });
    await files.discard(uri);
    return photo.uri;
  },
};
