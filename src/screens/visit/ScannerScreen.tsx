import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaScreen } from '../../components/photos/MediaScreen';
import { TorchSwitch } from '../../components/photos/TorchSwitch';
import { ScanOverlay } from '../../components/scanner/ScanOverlay';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Row } from '../../components/ui/Row';
import { EditableVisit } from '../../components/visit/EditableVisit';
import type { Visit } from '../../domain/visit/types';
import { useMachineScanner } from '../../hooks/useMachineScanner';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function ScannerScreen({ route }: RootScreenProps<'Scanner'>) {
  return (
    <EditableVisit visitId={route.params.visitId}>
      {({ visit }) => <ScannerContent visit={visit} />}
    </EditableVisit>
  );
}

function ScannerContent({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { camera } = useRuntime().adapters;
  const { scannerProps, scanFailure, isDenied, isCameraOpen, hasCameraFailed, ...actions } =
    useMachineScanner(visit);
  const screenProps = { title: t('scanner.title'), onClose: actions.closeScanner };

  if (isDenied || hasCameraFailed) {
    const recoveryButton = isDenied ? (
      <Button label={t('photo.denied.title')} icon="open-outline" onPress={actions.openSettings} />
    ) : (
      <Button label={t('common.retry')} icon="refresh" onPress={actions.restartCamera} />
    );
    return (
      <MediaScreen {...screenProps} footer={recoveryButton}>
        <View style={styles.failure}>
          <EmptyState
            icon="camera-outline"
            tone="warning"
            title={t(isDenied ? 'scanner.denied' : 'photo.camera.startFailed')}
            message={t('scanner.useList')}
          />
        </View>
      </MediaScreen>
    );
  }
  return (
    <MediaScreen
      {...screenProps}
      footer={
        <Row>
          <TorchSwitch isOn={scannerProps.isTorchOn} onToggle={actions.toggleTorch} />
          <AppText tone="secondary">{t('scanner.hint')}</AppText>
        </Row>
      }
    >
      {isCameraOpen && <camera.BarcodeScanner {...scannerProps} />}
      <ScanOverlay failure={scanFailure} />
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  failure: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});
