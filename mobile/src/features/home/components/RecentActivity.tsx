import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../../shared/ui/controls/TextButton';
import { Panel } from '../../../shared/ui/lists/Panel';
import { SectionTitle } from '../../../shared/ui/SectionTitle';
import { EventRow } from '../../activity/components/EventRow';
import { FeedPlaceholder } from '../../activity/components/FeedPlaceholder';
import { useRecentEntries } from '../hooks/useRecentEntries';

export function RecentActivity(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries, status } = useRecentEntries();

  return (
    <>
      <SectionTitle
        icon="pulse-outline"
        title={t('home.recentActivity')}
        action={
          <TextButton
            label={t('home.seeAll')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Activity' })}
          />
        }
      />
      {entries.length === 0 ? (
        <FeedPlaceholder status={status} />
      ) : (
        <Panel>
          {entries.map(({ id, ...entry }) => (
            <EventRow key={id} {...entry} />
          ))}
        </Panel>
      )}
    </>
  );
}
