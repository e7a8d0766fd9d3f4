import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Image } from 'expo-image';
import { useTranslation } from '../../../i18n/language';
import type { CameraViewProps } from '../../../services/device/views.types';
import { Palette, Size, Space } from '../../../theme';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useServices';
import { Row } from '../layout/Row';
import { Banner } from './Banner';
import { Button } from './Button';
import { IconButton } from './IconButton';

interface CameraFrameProps extends CameraViewProps {
  /** The viewfinder. It keeps running under a photo, so that a retake is instant. */
  children: ReactNode;
  state: 'starting' | 'ready' | 'failed';
  /** Absent when the camera has none. */
  torch?: { isOn: boolean; onChange(isOn: boolean): void };
  /** Resolves with a loose file's URI. */
  takePhoto(): Promise<string>;
}

/** The controls around any device's viewfinder. A photo that is not used is discarded. */
export function CameraFrame({
  children,
  state,
  torch,
  takePhoto,
  onCapture,
  onClose,
}: CameraFrameProps) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const insets = useSafeAreaInsets();
  const [photo, setPhoto] = useState<string>();
  const shutter = useAction(async () => setPhoto(await takePhoto()));
  const discard = useAction(async () => {
    setPhoto(undefined);
    if (photo) {
      await files.discard(photo);
    }
  });

  async function handleClose() {
    await discard.run();
    onClose();
  }

  function handleUse(uri: string) {
    setPhoto(undefined);
    onCapture(uri);
  }

  return (
    <View
      style={[
        styles.frame,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Row isSpread style={styles.tools}>
        <IconButton
          icon="close"
          label={t('device.camera.close')}
          colour={Palette.onDark}
          onPress={handleClose}
        />
        {torch && !photo && (
          <IconButton
            icon={torch.isOn ? 'flashlight-off' : 'flashlight'}
            label={t(`device.camera.${torch.isOn ? 'torchOff' : 'torchOn'}`)}
            colour={Palette.onDark}
            onPress={() => torch.onChange(!torch.isOn)}
          />
        )}
      </Row>
      <View style={styles.viewfinder}>
        {children}
        {photo && (
          <Image
            source={{ uri: photo }}
            accessibilityLabel={t('device.camera.photo')}
            contentFit="contain"
            cachePolicy="none"
            style={[StyleSheet.absoluteFill, styles.photo]}
          />
        )}
      </View>
      <View style={styles.footer}>
        <Banner
          tone="danger"
          message={
            state === 'failed'
              ? t('device.camera.failed')
              : (shutter.error ?? discard.error)
          }
        />
        {photo ? (
          <Row>
            <Button
              isMain
              kind="outline"
              label={t('device.camera.retake')}
              style={styles.action}
              onPress={discard.run}
            />
            <Button
              isMain
              kind="confirm"
              icon="check"
              label={t('device.camera.use')}
              style={styles.action}
              onPress={() => handleUse(photo)}
            />
          </Row>
        ) : (
          <Button
            isMain
            icon="camera"
            label={t('device.camera.take')}
            isBusy={state === 'starting' || shutter.isBusy}
            isDisabled={state !== 'ready'}
            onPress={shutter.run}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: Palette.viewfinder },
  tools: { padding: Space.sm },
  viewfinder: { flex: 1, overflow: 'hidden' },
  photo: { backgroundColor: Palette.viewfinder },
  footer: {
    alignSelf: 'center',
    gap: Space.sm,
    width: '100%',
    maxWidth: Size.dialog,
    padding: Space.lg,
  },
  action: { flexGrow: 1 },
});
