import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../../i18n/language';
import type { Lock } from '../../../../services/lock';
import { Banner, Button, Row } from '../../../../shared/components';
import { useDevice } from '../../../../shared/hooks';
import { useAttach } from '../../hooks/useAttach';
import { PermissionBanner } from '../PermissionBanner';
import { FullScreen } from './FullScreen';

interface AttachButtonsProps {
  inTurn: Lock;
  questionId: string | undefined;
}

export function AttachButtons({ inTurn, questionId }: AttachButtonsProps) {
  const { t } = useTranslation();
  const { CameraView } = useDevice().views;
  const attach = useAttach(inTurn, questionId);

  return (
    <>
      <Row>
        <Button
          kind="outline"
          icon="camera-outline"
          label={t('terms.mediaKind.photo')}
          isBusy={attach.isBusy}
          style={styles.button}
          onPress={attach.openCamera}
        />
        <Button
          kind="outline"
          icon="paperclip"
          label={t('terms.mediaKind.file')}
          isBusy={attach.isBusy}
          style={styles.button}
          onPress={attach.pickFile}
        />
      </Row>
      <Banner tone="danger" message={attach.error} />
      {attach.cameraState === 'refused' && (
        <PermissionBanner
          title={t('visits.camera.refused')}
          reason={t('visits.camera.reason')}
        />
      )}
      {attach.cameraState === 'unavailable' && (
        <Banner tone="info" message={t('visits.camera.unavailable')} />
      )}
      {attach.cameraState === 'granted' && (
        <FullScreen
          label={t('visits.camera.title')}
          onClose={attach.closeCamera}
        >
          <CameraView
            onCapture={attach.addPhoto}
            onClose={attach.closeCamera}
          />
        </FullScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
