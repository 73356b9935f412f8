import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useLocale } from '../../../shared/i18n/useLocale';
import { selectIsRecordPending } from '../../../shared/offline/queue/queueSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { joinDetails } from '../../../shared/text/joinDetails';
import { RADIUS } from '../../../shared/theme/metrics';
import { IMAGE_BACKGROUND_COLOR } from '../../../shared/theme/palette';
import { SquareButton } from '../../../shared/ui/controls/SquareButton';
import { ProgressBar } from '../../../shared/ui/feedback/ProgressBar';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { RowText } from '../../../shared/ui/lists/RowText';
import { useAttachmentUri } from '../hooks/useAttachmentUri';
import { useOpenAttachment } from '../hooks/useOpenAttachment';
import { type AttachedFile, isImageFile } from '../model/attachedFile';

const THUMBNAIL_SIZE = 52;

interface AttachmentRowProps {
  file: AttachedFile;
  onRemove?: () => void;
}

function formatFileSize(sizeBytes: number, locale: string): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${(kilobytes / 1024).toLocaleString(locale, { maximumFractionDigits: 1 })} MB`;
}

function ImageThumbnail({ file }: { file: AttachedFile }): ReactNode {
  const { uri } = useAttachmentUri(file, 'thumbnail');

  return uri ? (
    <Image source={{ uri }} resizeMethod="resize" testID="thumbnail" style={styles.thumbnail} />
  ) : (
    <IconTile icon="image-outline" tone="neutral" size={THUMBNAIL_SIZE} />
  );
}

export function AttachmentRow({ file, onRemove }: AttachmentRowProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { isOpening, openFile } = useOpenAttachment(file);
  const isPending = useAppSelector((state) => selectIsRecordPending(state, file.id));
  const upload = useAppSelector((state) => state.syncStatus.upload);
  const isUploading = upload?.recordId === file.id;

  return (
    <View>
      <ListRow
        onPress={openFile}
        trailingControl={
          onRemove &&
          !isUploading && (
            <SquareButton
              icon="trash-outline"
              label={t('common.removeItem', { name: file.fileName })}
              onPress={onRemove}
            />
          )
        }
      >
        {isImageFile(file) ? (
          <ImageThumbnail file={file} />
        ) : (
          <IconTile icon="document-text-outline" tone="info" size={THUMBNAIL_SIZE} />
        )}
        <RowText
          title={file.fileName}
          subtitle={joinDetails([
            formatFileSize(file.sizeBytes, locale),
            isPending && t(isUploading ? 'attachments.uploading' : 'sync.pending'),
          ])}
        />
        {isOpening && <ActivityIndicator />}
      </ListRow>
      {isUploading && <ProgressBar label={t('attachments.uploading')} fraction={upload.fraction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: IMAGE_BACKGROUND_COLOR,
  },
});
