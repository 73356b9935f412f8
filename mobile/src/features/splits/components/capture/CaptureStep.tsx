import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoSource } from './PhotoSource';
import { selectIsOffline } from '../../../../shared/offline/sync/syncStatusSlice';
import type { LocalFile } from '../../../../shared/services/files';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { SPACING } from '../../../../shared/theme/metrics';
import { AppText } from '../../../../shared/ui/AppText';
import { ContainedImage } from '../../../../shared/ui/ContainedImage';
import { Button } from '../../../../shared/ui/controls/Button';
import { Placeholder } from '../../../../shared/ui/feedback/Placeholder';
import { ProgressBar } from '../../../../shared/ui/feedback/ProgressBar';
import { ScrollContent } from '../../../../shared/ui/layout/ScrollContent';
import { useNamePhoto } from '../../../attachments/hooks/useNamePhoto';
import { useFinishCapture } from '../../hooks/useFinishCapture';
import { useReceiptUpload } from '../../hooks/useReceiptUpload';
import type { SplitFlow } from '../../hooks/useSplitFlow';
import { changeCurrency } from '../../model/splitEdits';
import { StepScreen } from '../StepScreen';

/** The fraction of the progress bar for the upload. The remainder is for text recognition. */
const UPLOAD_FRACTION = 0.7;

export function CaptureStep({ flow }: { flow: SplitFlow }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { progress, uploadReceipt, cancelUpload } = useReceiptUpload();
  const [previewUri, setPreviewUri] = useState<string>();
  const finishCapture = useFinishCapture(flow);
  const namePhoto = useNamePhoto();
  const { split } = flow.state;

  async function scanImage(photo: LocalFile): Promise<void> {
    const image = namePhoto(photo, 'receipt');
    setPreviewUri(image.uri);
    const result = await uploadReceipt(image, { currency: split.currency, recognize: 'true' });
    if (result) {
      finishCapture(image, result);
    }
  }

  if (progress !== null) {
    const status = t(progress < 1 ? 'attachments.uploading' : 'splits.reading');
    return (
      <StepScreen
        step="capture"
        footer={
          <>
            <AppText variant="strongBody" isCentered>
              {status}
            </AppText>
            <ProgressBar label={status} fraction={progress * UPLOAD_FRACTION} />
            <Button variant="outline" label={t('common.cancel')} onPress={cancelUpload} />
          </>
        }
      >
        <ContainedImage source={{ uri: previewUri }} style={styles.preview} />
      </StepScreen>
    );
  }
  if (isOffline) {
    return (
      <StepScreen step="capture">
        <ScrollContent>
          <Placeholder
            icon="cloud-offline-outline"
            title={t('splits.offline.title')}
            message={t('splits.offline.message')}
            action={{
              label: t('splits.offline.action'),
              onPress: () => flow.updateState({ step: 'split' }),
            }}
          />
        </ScrollContent>
      </StepScreen>
    );
  }
  return (
    <PhotoSource
      currency={split.currency}
      onSelectCurrency={(currency) => flow.setSplit(changeCurrency(split, currency))}
      onPhoto={(image) => void scanImage(image)}
    />
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, marginHorizontal: SPACING.lg },
});
