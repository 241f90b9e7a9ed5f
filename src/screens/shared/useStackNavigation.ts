import { useNavigation } from '@react-navigation/native';
import type { StackNavigation, StackParams } from '../../navigation/routes';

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

/** Opens an editor, or returns to the covered one that has the same draft: two copies would overwrite each other. */
export function openEditor(
  navigation: StackNavigation,
  params: StackParams['Editor'],
): void {
  const { routes, index } = navigation.getState();
  const editorIndex = routes.findIndex(route => {
    const routeParams = route.params as StackParams['Editor'];
    return (
      route.name === 'Editor' &&
      routeParams.type === params.type &&
      routeParams.entryId === params.entryId
    );
  });
  if (editorIndex === -1) {
    navigation.navigate('Editor', params);
  } else if (editorIndex < index) {
    navigation.pop(index - editorIndex);
  }
}
