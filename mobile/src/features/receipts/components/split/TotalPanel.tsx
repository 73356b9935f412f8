import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import type { SplitProps } from './SplitProps';
import { TotalForm } from './TotalForm';
import { FormDialog } from '../../../../shared/forms/FormDialog';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { RADIUS } from '../../../../shared/theme/metrics';
import { IMAGE_BACKGROUND_COLOR } from '../../../../shared/theme/palette';
import { AppText } from '../../../../shared/ui/AppText';
import { Tappable } from '../../../../shared/ui/controls/Tappable';
import { TextButton } from '../../../../shared/ui/controls/TextButton';
import { Icon } from '../../../../shared/ui/Icon';
import { LargeAmount } from '../../../../shared/ui/LargeAmount';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { Panel } from '../../../../shared/ui/lists/Panel';
import { BottomSheet } from '../../../../shared/ui/overlays/BottomSheet';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import { Column } from '../../../../shared/ui/Stack';
import { ZoomableImage } from '../../../../shared/ui/ZoomableImage';
import { getTotalMinor } from '../../model/receiptSplit';

export function TotalPanel({
  split,
  imageUri,
  onChange,
  onRetake,
}: SplitProps & { imageUri?: string; onRetake: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [dialog, openDialog] = useOverlay();
  const [viewer, openViewer] = useOverlay();

  return (
    <>
      <Panel>
        <ListRow
          onPress={openDialog}
          trailingControl={
            imageUri && (
              <Tappable aria-label={t('receipts.photo')} onPress={openViewer}>
                <Image source={{ uri: imageUri }} resizeMethod="resize" style={styles.thumbnail} />
              </Tappable>
            )
          }
        >
          <Column isFlexible>
            <AppText variant="label" color="secondaryText">
              {t('receipts.total')}
            </AppText>
            <LargeAmount text={formatMoney(getTotalMinor(split), split.currency)} />
          </Column>
          <Icon name="create-outline" />
        </ListRow>
      </Panel>
      <FormDialog {...dialog} title={t('receipts.total')}>
        <TotalForm split={split} onChange={onChange} onClose={dialog.onClose} />
      </FormDialog>
      <BottomSheet {...viewer} hasFixedHeight title={t('receipts.photo')}>
        {imageUri && <ZoomableImage uri={imageUri} label={t('receipts.photo')} />}
        <TextButton label={t('receipts.retake')} onPress={onRetake} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 56,
    height: 56,
    borderRadius: RADIUS.control,
    backgroundColor: IMAGE_BACKGROUND_COLOR,
  },
});
