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
import type { StackParams } from './routes';

type Navigator = NavigationContainerRef<StackParams>;

const ROUTES_WITH_UNSAVED_WORK: string[] = [
  'Editor',
  'Review',
  'VoiceRecorder',
  'Backup',
] satisfies (keyof StackParams)[];

/** Pushes, so that an open editor survives. One tap can be reported twice, so the current screen is not pushed again. */
function pushUnlessCurrent(
  navigator: Navigator,
  name: 'Review' | 'EntryDetail',
  params: StackParams['Review'],
): void {
  const route = navigator.getCurrentRoute();
  const currentParams = route?.params as StackParams['Review'] | undefined;
  const isCurrent =
    route?.name === name &&
    currentParams?.entryId === params.entryId &&
    !currentParams.reviewId;
  if (!isCurrent) {
    navigator.dispatch(StackActions.push(name, params));
  }
}

function openFollowUp(navigator: Navigator, followUp: FollowUp | null): void {
  if (followUp?.state === 'due') {
    pushUnlessCurrent(navigator, 'Review', {
      entryId: followUp.entryId,
      followUpId: followUp.id,
    });
  } else if (followUp) {
    pushUnlessCurrent(navigator, 'EntryDetail', { entryId: followUp.entryId });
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
