import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../components';
import { findFollowUp } from '../database/followUpRepository';
import type { FollowUp } from '../domain/followUp/followUp';
import { useAppRuntime, useAppStore } from '../hooks/useAppRuntime';
import { useIsLocked } from '../hooks/useIsLocked';
import { useRunOperation } from '../hooks/useRunOperation';
import { t } from '../i18n';
import { reconcileFollowUps } from '../operations/reconcileFollowUps';
import { openForm } from '../screens/shared/openForm';
import type { StackParams } from './routes';

type Navigator = NavigationContainerRef<StackParams>;

const ROUTES_WITH_UNSAVED_WORK: string[] = [
  'Editor',
  'Review',
  'VoiceRecorder',
  'Backup',
] satisfies (keyof StackParams)[];

/** Pushes, so that an open editor survives. One tap can be reported twice, so the current page is not pushed again. */
function openSpell(navigator: Navigator, entryId: string): void {
  const route = navigator.getCurrentRoute();
  const params = route?.params as StackParams['EntryDetail'] | undefined;
  if (route?.name !== 'EntryDetail' || params?.entryId !== entryId) {
    navigator.dispatch(StackActions.push('EntryDetail', { entryId }));
  }
}

function openFollowUp(navigator: Navigator, followUp: FollowUp | null): void {
  if (followUp?.state === 'due') {
    openForm(navigator, 'Review', {
      entryId: followUp.entryId,
      followUpId: followUp.id,
    });
  } else if (followUp) {
    openSpell(navigator, followUp.entryId);
  } else {
    if (
      !navigator
        .getRootState()
        ?.routes.some(route => ROUTES_WITH_UNSAVED_WORK.includes(route.name))
    ) {
      navigator.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    }
    showToast(t('followUp.deletedMessage'));
  }
}

/** Opens the tapped follow-up once the navigator is ready and the journal is unlocked. */
export function useNotificationTap(
  navigator: Navigator,
  isNavigatorReady: boolean,
): void {
  const { stores } = useAppRuntime();
  const runOperation = useRunOperation();
  const followUpId = useAppStore('reminders', state => state.pendingFollowUpId);
  const isLocked = useIsLocked();

  useEffect(() => {
    if (followUpId === null || !isNavigatorReady || isLocked) {
      return;
    }
    stores.reminders.setState({ pendingFollowUpId: null });
    runOperation(async context => {
      await reconcileFollowUps(context);
      openFollowUp(navigator, await findFollowUp(context.database, followUpId));
    });
  }, [followUpId, isNavigatorReady, isLocked, navigator, runOperation, stores]);
}
