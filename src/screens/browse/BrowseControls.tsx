import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components';
import type { BrowseCounts } from '../../database/browseRepository';
import { ENTRY_STATUSES } from '../../domain/browseCriteria';
import { useAppStore } from '../../hooks/useAppRuntime';
import { t } from '../../i18n';
import { BROWSE_VIEWS, type BrowseView } from '../../store/browseStore';
import { spacing } from '../../theme';
import { Segment, SegmentedControl } from './SegmentedControl';

const VIEW_ICONS: Record<BrowseView, IconName> = {
  grid: 'view-grid-outline',
  list: 'format-list-bulleted',
  calendar: 'calendar-month-outline',
};

export function BrowseControls({
  counts,
}: {
  counts: BrowseCounts | undefined;
}): ReactElement {
  const selectedView = useAppStore('browse', state => state.view);
  const selectedStatus = useAppStore('browse', state => state.criteria.status);
  const { setView, updateCriteria } = useAppStore(
    'browse',
    state => state.actions,
  );
  return (
    <View style={styles.row}>
      <SegmentedControl label={t('browse.status.label')}>
        {ENTRY_STATUSES.map(status => (
          <Segment
            key={status}
            label={t(`browse.status.${status}`)}
            isSelected={status === selectedStatus}
            badgeCount={
              status === 'archived' && status !== selectedStatus
                ? counts?.matching?.archived
                : 0
            }
            onPress={() => updateCriteria({ status })}
          />
        ))}
      </SegmentedControl>
      <SegmentedControl label={t('browse.view.label')}>
        {BROWSE_VIEWS.map(view => (
          <Segment
            key={view}
            label={t(`browse.view.${view}`)}
            icon={VIEW_ICONS[view]}
            isSelected={view === selectedView}
            onPress={() => setView(view)}
          />
        ))}
      </SegmentedControl>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
});
