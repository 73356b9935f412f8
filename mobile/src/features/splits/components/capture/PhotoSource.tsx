import type { Currency } from '@dueleaf/domain';
import { openSettings } from 'expo-linking';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CurrencyField } from '../../../../shared/forms/CurrencyField';
import type { LocalFile, ViewfinderHandle } from '../../../../shared/services/files';
import { usePermission } from '../../../../shared/services/usePermission';
import { useServices } from '../../../../shared/services/useServices';
import { RADIUS, SPACING } from '../../../../shared/theme/metrics';
import { Button } from '../../../../shared/ui/controls/Button';
import { ButtonRow } from '../../../../shared/ui/controls/ButtonRow';
import { Chip } from '../../../../shared/ui/controls/Chip';
import { Placeholder } from '../../../../shared/ui/feedback/Placeholder';
import { showToast } from '../../../../shared/ui/feedback/showToast';
import { ScrollContent } from '../../../../shared/ui/layout/ScrollContent';
import { StepScreen } from '../StepScreen';

type CameraState = 'starting' | 'ready' | 'failed';

interface PhotoSourceProps {
  currency: Currency;
  onSelectCurrency: (currency: Currency) => void;
  onPhoto: (photo: LocalFile) => void;
}

/** The camera, with the photo library as the alternative. */
export function PhotoSource({ currency, onSelectCurrency, onPhoto }: PhotoSourceProps): ReactNode {
  const { t } = useTranslation();
  const { camera, filePicker } = useServices();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [cameraState, setCameraState] = useState<CameraState>('starting');
  const [permissionStatus, requestPermission] = usePermission(camera.permission);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isLoadingPhoto, setIsLoadingPhoto] = useState(false);
  const isCameraUnusable =
    permissionStatus === 'denied' || permissionStatus === 'blocked' || cameraState === 'failed';

  const handleMount = useEffectEvent(requestPermission);
  useEffect(() => void handleMount(), []);

  function handlePendingPhoto(pendingPhoto: Promise<LocalFile | null> | undefined): void {
    setIsLoadingPhoto(true);
    Promise.resolve(pendingPhoto)
      .then((photo) => photo && onPhoto(photo))
      .catch(() => showToast({ tone: 'error', message: t('attachments.unreadable') }))
      .finally(() => setIsLoadingPhoto(false));
  }

  return (
    <StepScreen
      step="capture"
      footer={
        <>
          <CurrencyField value={currency} onSelect={onSelectCurrency} />
          <ButtonRow>
            <Button
              variant={isCameraUnusable ? 'filled' : 'outline'}
              icon="image-outline"
              label={t('attachments.pickPhoto')}
              onPress={() => handlePendingPhoto(filePicker.pickPhoto())}
              isDisabled={isLoadingPhoto}
            />
            {!isCameraUnusable && (
              <Button
                icon="camera-outline"
                label={t('attachments.takePhoto')}
                onPress={() => handlePendingPhoto(viewfinderRef.current?.capturePhoto())}
                isDisabled={isLoadingPhoto || cameraState !== 'ready'}
              />
            )}
          </ButtonRow>
        </>
      }
    >
      {isCameraUnusable ? (
        <ScrollContent>
          <Placeholder
            icon="camera-outline"
            title={t('attachments.cameraDenied.title')}
            message={t('attachments.cameraDenied.message')}
            action={{
              variant: 'outline',
              label: t('common.openSettings'),
              onPress: () => void openSettings(),
            }}
          />
        </ScrollContent>
      ) : (
        <View style={styles.viewfinder}>
          {permissionStatus === 'granted' && (
            <camera.Viewfinder
              ref={viewfinderRef}
              isTorchOn={isTorchOn}
              onReady={() => setCameraState('ready')}
              onError={() => setCameraState('failed')}
            />
          )}
          <View style={styles.torch}>
            <Chip
              role="checkbox"
              icon="flashlight-outline"
              label={t('splits.torch')}
              isSelected={isTorchOn}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        </View>
      )}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: 'black',
    overflow: 'hidden',
  },
  torch: { position: 'absolute', top: SPACING.sm, right: SPACING.md },
});
