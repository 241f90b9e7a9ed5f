import { useNavigation } from '@react-navigation/native';
import type { StackNavigation } from '../../navigation/routes';

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}

/** Leaves the focused form for the entry's page: back when it is the previous screen, and in place otherwise. */
export function showSavedEntry(
  navigation: StackNavigation,
  entryId: string,
): void {
  const previousRoute = navigation.getState().routes.at(-2);
  const previousParams = previousRoute?.params as
    { entryId?: string } | undefined;
  if (
    previousRoute?.name === 'EntryDetail' &&
    previousParams?.entryId === entryId
  ) {
    navigation.goBack();
  } else {
    navigation.replace('EntryDetail', { entryId });
  }
}
