import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { useServices } from '../../../shared/services/useServices';
import { AppText } from '../../../shared/ui/AppText';
import { SquareButton } from '../../../shared/ui/controls/SquareButton';
import { LoadError } from '../../../shared/ui/feedback/LoadError';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { ZoomableImage } from '../../../shared/ui/ZoomableImage';
import { useAttachmentUri } from '../hooks/useAttachmentUri';

export function ImageViewerScreen({ route }: ScreenProps<'ImageViewer'>): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { fileName, mimeType } = route.params;
  const { uri, retryLoading } = useAttachmentUri(route.params, 'original');

  return (
    <Screen
      header={
        <Header title={t('attachments.photo')}>
          {uri && (
            <SquareButton
              icon="share-outline"
              label={t('common.share')}
              onPress={() => void sharing.shareFile({ uri, fileName, mimeType })}
            />
          )}
        </Header>
      }
      footer={
        <AppText variant="subtitle" color="secondaryText" isCentered numberOfLines={2}>
          {fileName}
        </AppText>
      }
    >
      {uri ? (
        <ZoomableImage uri={uri} label={fileName} />
      ) : (
        <ScrollContent>
          {uri === null ? <LoadError onRetry={retryLoading} /> : <ActivityIndicator size="large" />}
        </ScrollContent>
      )}
    </Screen>
  );
}
