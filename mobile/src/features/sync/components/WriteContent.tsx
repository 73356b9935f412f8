import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import { useServices } from '../../../shared/services/useServices';
import { SPACING } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/controls/Button';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { Column, Row } from '../../../shared/ui/Stack';
import { useFormatContext } from '../hooks/useFormatContext';
import { describeContent } from '../model/describeContent';

interface WriteContentProps {
  write: QueuedWrite;
  onCopied: () => void;
}

/** The body of a sheet that shows and copies everything that was entered in `write`. */
export function WriteContent({ write, onCopied }: WriteContentProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const fieldGroups = describeContent(write, useFormatContext(write));

  async function copyContent(): Promise<void> {
    const paragraphs = fieldGroups.map((fields) =>
      fields.map(({ label, text }) => `${label}: ${text}`).join('\n'),
    );
    await sharing.copyText(paragraphs.join('\n\n'));
    onCopied();
    showToast({ tone: 'success', message: t('sync.content.copied') });
  }

  return (
    <>
      <FlatList
        data={fieldGroups}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: fields }) => (
          <Column gap="md" style={styles.group}>
            {fields.map(({ label, text }) => (
              <Row key={label} isWrapping style={styles.field}>
                <AppText color="secondaryText">{label}</AppText>
                <AppText selectable style={styles.value}>
                  {text}
                </AppText>
              </Row>
            ))}
          </Column>
        )}
      />
      <Column style={styles.group}>
        <Button
          icon="copy-outline"
          label={t('sync.content.copy')}
          onPress={() => void copyContent()}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  field: { justifyContent: 'space-between', rowGap: 0 },
  value: { maxWidth: '100%' },
});
