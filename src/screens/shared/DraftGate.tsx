import { useCallback, useState, type ReactNode } from 'react';
import {
  Button,
  ButtonRow,
  EmptyState,
  QueryView,
  Screen,
  ScrollBody,
} from '../../components';
import type { Database } from '../../database/Database';
import { findDraft } from '../../database/draftRepository';
import type { DraftTarget } from '../../domain/draft';
import type { FormSource } from '../../hooks/form/useDraftForm';
import { useServices } from '../../hooks/useAppRuntime';
import { useQuery } from '../../hooks/useQuery';
import { useRunOperation } from '../../hooks/useRunOperation';
import { t } from '../../i18n';
import { useDateFormatter } from '../../i18n/dateFormatter';
import { discardDraft } from '../../operations/discardDraft';
import { useStackNavigation } from './useStackNavigation';

interface DraftGateProps<Values> {
  title: string;
  /** Read once, like `createValues`. */
  target: DraftTarget;
  createValues(): Values;
  /** Resumes a draft without asking. */
  shouldResumeDraft?: boolean;
  children(source: FormSource<Values>): ReactNode;
}

/** Offers Resume or Discard when `target` has a draft, then renders the form. */
export function DraftGate<Values>({
  title,
  target,
  createValues,
  shouldResumeDraft,
  children,
}: DraftGateProps<Values>): ReactNode {
  const navigation = useStackNavigation();
  const runOperation = useRunOperation();
  const { clock } = useServices();
  const { formatRelativeDateTime } = useDateFormatter();
  const [freshSource] = useState<FormSource<Values>>(() => ({
    target,
    initialValues: createValues(),
    isResumed: false,
  }));
  const [choice, setChoice] = useState<'resume' | 'discard' | null>(
    shouldResumeDraft ? 'resume' : null,
  );
  const query = useQuery(
    useCallback(
      (database: Database) => findDraft<Values>(database, freshSource.target),
      [freshSource],
    ),
  );

  if (query.data === null || choice === 'discard') {
    return children(freshSource);
  }
  if (query.data && choice === 'resume') {
    return children({
      target: freshSource.target,
      initialValues: query.data.values,
      isResumed: true,
    });
  }

  async function discardStoredDraft(): Promise<void> {
    if (await runOperation(context => discardDraft(context, target))) {
      setChoice('discard');
    }
  }

  return (
    <Screen
      title={title}
      onClose={navigation.goBack}
      footer={
        query.data && (
          <ButtonRow>
            <Button
              variant="danger"
              label={t('editor.draft.discard')}
              onPress={discardStoredDraft}
            />
            <Button
              label={t('editor.draft.resume')}
              onPress={() => setChoice('resume')}
            />
          </ButtonRow>
        )
      }
    >
      <QueryView query={query}>
        {draft =>
          draft && (
            <ScrollBody>
              <EmptyState
                title={t('editor.draft.resumeTitle')}
                message={t(
                  draft.title === ''
                    ? 'editor.draft.resumeMessage'
                    : 'editor.draft.resumeTitledMessage',
                  {
                    title: draft.title,
                    when: formatRelativeDateTime(
                      new Date(draft.updatedAt),
                      clock.getNow(),
                    ),
                  },
                )}
              />
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
