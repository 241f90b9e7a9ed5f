import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import type { StackParams } from '../../navigation/routes';

type FormName = 'Editor' | 'Review' | 'VoiceRecorder';
type Navigator = Pick<NavigationContainerRef<StackParams>, 'dispatch'>;

/** Returns the parameters that identify a form's draft. */
function getFormKey({
  type,
  entryId,
  reviewId,
}: Partial<StackParams['Editor'] & StackParams['Review']> = {}): string {
  return [type, entryId, reviewId].join();
}

/** Pushes a form, or returns to the open one that has the same draft: two copies would overwrite each other. */
export function openForm<Name extends FormName>(
  navigator: Navigator,
  name: Name,
  params: StackParams[Name],
): void {
  navigator.dispatch(({ routes, index }) => {
    const formIndex = routes.findIndex(
      route =>
        route.name === name && getFormKey(route.params) === getFormKey(params),
    );
    return formIndex === -1
      ? StackActions.push(name, params)
      : StackActions.pop(index - formIndex);
  });
}
