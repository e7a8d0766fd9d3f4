import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { foldersOf, nativeError } from './common';

/** After vision-camera's hybrid objects and the resizer. A picture here is its facts as JSON. */
export function createCamera(host) {
  const folders = foldersOf(host);
  const events = new EventEmitter();

  const subscribeTo = name => listener => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };

  function savePicture(folder, picture) {
    const path = `${folder}/${randomUUID()}.jpg`;
    writeFileSync(path, JSON.stringify(picture));
    return path;
  }

  async function setRunning(isRunning) {
    await Promise.resolve();
    if (camera.isRunning !== isRunning) {
      Object.assign(camera, { isRunning, torch: 'off' });
      events.emit(isRunning ? 'started' : 'stopped');
    }
  }

  const controller = {
    configure: async () => {},
    async setTorchMode(mode) {
      if (!camera.isRunning) {
        throw new Error('Camera is not active.');
      }
      camera.torch = mode;
    },
  };

  const CameraFactory = {
    get cameraPermissionStatus() {
      return camera.permission;
    },
    async requestCameraPermission() {
      const refused = host.os === 'ios' ? 'denied' : 'not-determined';
      camera.permission = camera.userAllows ? 'authorized' : refused;
      return camera.userAllows;
    },
    createDeviceFactory: async () => ({
      cameraDevices: [],
      getDefaultCamera: () => camera.device,
      addOnCameraDevicesChangedListener: subscribeTo('devices'),
    }),
    createCameraSession: async () => ({
      configure: async () => [controller],
      start: () => setRunning(true),
      stop: () => setRunning(false),
      addOnStartedListener: subscribeTo('started'),
      addOnStoppedListener: subscribeTo('stopped'),
      addOnErrorListener: subscribeTo('failed'),
    }),
    createPhotoOutput: ({ targetResolution, containerFormat }) => ({
      capturePhotoToFile: async () => ({
        filePath: savePicture(folders.temporary, {
          ...targetResolution,
          format: containerFormat,
        }),
      }),
    }),
    createPreviewOutput: () => ({}),
    createTapToFocusGestureController: () => ({}),
    createZoomGestureController: () => ({}),
    createOrientationManager: () => ({
      startOrientationUpdates() {},
      stopOrientationUpdates() {},
    }),
  };

  const NitroModules = {
    install() {
      globalThis.NitroModulesProxy = {
        version: require('react-native-nitro-modules/package.json').version,
        createHybridObject: name =>
          name === 'CameraFactory' ? CameraFactory : {},
      };
    },
  };

  const ImageResizer = {
    async createResizedImage(
      uri,
      maxWidth,
      maxHeight,
      format,
      quality,
      _mode,
      onlyScaleDown,
      rotation,
      _folder,
      keepMeta,
    ) {
      const content = readFileSync(fileURLToPath(uri), 'utf8');
      if (!content.startsWith('{')) {
        throw nativeError(
          'EUNSPECIFIED',
          'Unable to load source image from path',
        );
      }
      const source = JSON.parse(content);
      const isSideways =
        ((source.metadata?.rotation ?? 0) + rotation) % 180 !== 0;
      const [width, height] = isSideways
        ? [source.height, source.width]
        : [source.width, source.height];
      const scale = Math.min(
        maxWidth / width,
        maxHeight / height,
        onlyScaleDown ? 1 : Infinity,
      );
      const path = savePicture(folders.caches, {
        width: Math.round(width * scale),
        height: Math.round(height * scale),
        format,
        quality: Math.trunc(quality),
        metadata: keepMeta ? source.metadata : undefined,
      });
      return { path, uri: pathToFileURL(path).href };
    },
  };

  const camera = {
    permission: 'not-determined',
    userAllows: true,
    device: { id: 'back', hasTorch: true },
    isRunning: false,
    torch: 'off',
    fail: () => events.emit('failed', new Error('The camera is in use.')),
    loosePicture: picture =>
      pathToFileURL(savePicture(folders.temporary, picture)).href,
    pictureAt: uri => JSON.parse(readFileSync(fileURLToPath(uri), 'utf8')),
    modules: { NitroModules, ImageResizer },
  };
  return camera;
}
