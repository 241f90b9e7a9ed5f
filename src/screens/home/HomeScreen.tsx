import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  ScrollBody,
  Skeleton,
} from '../../components';
import type { Database } from '../../database/Database';
import { loadHomeOverview } from '../../database/homeOverview';
import { useNow } from '../../hooks/useNow';
import { useJournalQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { useDateFormatter } from '../../i18n/dateFormatter';
import type { TabScreenProps } from '../../navigation/routes';
import {
  NEW_ENTRY_BUTTON_CLEARANCE,
  NewEntryButton,
} from '../shared/NewEntryButton';
import { OnThisDaySection } from '../shared/OnThisDaySection';
import { DraftsSection } from './DraftsSection';
import { FollowUpsSection } from './FollowUpsSection';
import { MoonCard } from './MoonCard';
import { NextMoonsCard } from './NextMoonsCard';
import { ReminderBanner } from './ReminderBanner';

const INITIAL_FOLLOW_UP_LIMIT = 3;

export function HomeScreen({
  navigation,
}: TabScreenProps<'Home'>): ReactElement {
  const now = useNow();
  const { formatDate } = useDateFormatter();
  const [followUpLimit, setFollowUpLimit] = useState(INITIAL_FOLLOW_UP_LIMIT);
  const query = useJournalQuery(
    useCallback(
      (database: Database) => loadHomeOverview(database, followUpLimit),
      [followUpLimit],
    ),
  );

  return (
    <Screen
      isTab
      title={t('home.title')}
      subtitle={formatDate(now, 'weekdayDateLong')}
      action={
        <IconButton
          icon="cog-outline"
          label={t('home.openSettings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ScrollBody style={styles.body}>
        {Boolean(query.data?.followUps.length) && <ReminderBanner />}
        <MoonCard
          now={now}
          onPress={() =>
            navigation.navigate('Browse', { preset: { kind: 'calendar' } })
          }
        />
        <NextMoonsCard now={now} />
        <QueryView
          query={query}
          placeholder={<Skeleton cardHeights={[72, 72]} />}
        >
          {overview => (
            <>
              {overview.hasEntries ? (
                <FollowUpsSection
                  overview={overview}
                  now={now}
                  onShowMore={() => setFollowUpLimit(followUpLimit * 3)}
                />
              ) : (
                <EmptyState
                  message={t('home.empty')}
                  action={{
                    label: t('home.recordSpell'),
                    onPress: () =>
                      navigation.navigate('Editor', { type: 'spell' }),
                  }}
                />
              )}
              {overview.drafts.length > 0 && (
                <DraftsSection drafts={overview.drafts} />
              )}
              <OnThisDaySection now={now} />
            </>
          )}
        </QueryView>
      </ScrollBody>
      <NewEntryButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: NEW_ENTRY_BUTTON_CLEARANCE },
});
