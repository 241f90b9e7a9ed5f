import { memo, useCallback, useState, type ReactElement } from 'react';
import {
  ENTRY_TYPE_ICONS,
  ListRow,
  RemoveButton,
  RowGroup,
  Section,
  Sheet,
  type FieldProps,
} from '../../../components';
import type { Database } from '../../../database/Database';
import { listEntriesByIds } from '../../../database/entryRepository';
import type { EntryType } from '../../../domain/entry/entry';
import { useQuery } from '../../../hooks/useQuery';
import { t } from '../../../i18n';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import { LinkPicker } from './LinkPicker';

interface LinksFieldProps extends FieldProps<string[]> {
  entryId: string;
  entryType: EntryType;
}

export const LinksField = memo(function LinksField({
  entryId,
  entryType,
  value,
  onChange,
}: LinksFieldProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [pickerType, setPickerType] = useState<'spell' | null>(null);
  const { data: linkedEntries = [] } = useQuery(
    useCallback(
      (database: Database) => listEntriesByIds(database, value),
      [value],
    ),
  );

  function openPicker(type: 'spell' | null): void {
    setPickerType(type);
    setIsPickerVisible(true);
  }

  function addLink(linkedId: string): void {
    // The sheet still receives taps while it closes.
    if (isPickerVisible) {
      setIsPickerVisible(false);
      onChange([...value, linkedId]);
    }
  }

  return (
    <Section title={t('entry.links')}>
      <RowGroup>
        {linkedEntries.map(entry => (
          <ListRow
            key={entry.id}
            icon={ENTRY_TYPE_ICONS[entry.type]}
            title={entry.title}
            caption={formatDate(entry, 'date')}
            trailing={
              <RemoveButton
                itemName={entry.title}
                onPress={() => onChange(value.filter(id => id !== entry.id))}
              />
            }
          />
        ))}
        {entryType === 'tarot' && (
          <ListRow
            icon="plus"
            color="accent"
            title={t('editor.linkSpell')}
            onPress={() => openPicker('spell')}
          />
        )}
        <ListRow
          icon="plus"
          color="accent"
          title={t('editor.linkEntry')}
          onPress={() => openPicker(null)}
        />
      </RowGroup>
      <Sheet
        isVisible={isPickerVisible}
        height="full"
        title={t(pickerType ? 'editor.linkSpell' : 'editor.linkEntry')}
        onClose={() => setIsPickerVisible(false)}
      >
        <LinkPicker
          entryId={entryId}
          linkedIds={value}
          type={pickerType}
          onPick={addLink}
        />
      </Sheet>
    </Section>
  );
});
