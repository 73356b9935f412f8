import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { RADIUS } from '../../../../shared/theme/metrics';
import { IMAGE_BACKGROUND_COLOR } from '../../../../shared/theme/palette';
import { TextButton } from '../../../../shared/ui/controls/TextButton';
import { Icon } from '../../../../shared/ui/Icon';
import { LabeledRow } from '../../../../shared/ui/lists/LabeledRow';
import { LinkRow } from '../../../../shared/ui/lists/LinkRow';
import { BottomSheet } from '../../../../shared/ui/overlays/BottomSheet';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import { ZoomableImage } from '../../../../shared/ui/ZoomableImage';
import type { SplitFlow } from '../../hooks/useSplitFlow';
import { hasPhoto } from '../../model/splitState';

export function PhotoRow({ flow: { state, updateState } }: { flow: SplitFlow }): ReactNode {
  const { t } = useTranslation();
  const [viewer, openViewer] = useOverlay();
  // A reopened split has a `receiptId` but no local image.
  const uri = state.image?.uri;

  function startCapture(): void {
    updateState({ step: 'capture' });
  }

  function removePhoto(): void {
    viewer.onClose();
    updateState({ image: undefined, receiptId: undefined, scanErrorMessage: undefined });
  }

  if (!hasPhoto(state)) {
    return <LinkRow icon="scan-outline" label={t('splits.addPhoto')} onPress={startCapture} />;
  }

  return (
    <>
      <LabeledRow icon="image-outline" label={t('splits.photo')} onPress={openViewer}>
        {uri && <Image source={{ uri }} resizeMethod="resize" style={styles.thumbnail} />}
        <Icon name="chevron-forward" size={16} />
      </LabeledRow>
      <BottomSheet {...viewer} hasFixedHeight={Boolean(uri)} title={t('splits.photo')}>
        {uri && <ZoomableImage uri={uri} label={t('splits.photo')} />}
        <TextButton label={t('splits.retake')} onPress={startCapture} />
        <TextButton color="error" label={t('splits.removePhoto')} onPress={removePhoto} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.control,
    backgroundColor: IMAGE_BACKGROUND_COLOR,
  },
});
