import { memo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FieldError,
  ListRow,
  RemoveButton,
  RowGroup,
  Section,
  type FieldProps,
} from '../../../components';
import { useListField, type ListField } from '../../../hooks/form/useListField';

export interface ItemInputsProps<Item> {
  item: Item;
  /** The row's position, from 1. */
  number: number;
  autoFocus: boolean;
  onChange(item: Item): void;
}

/** Declared once at module level, so that rows stay memoized. */
export interface ListDefinition<Item> {
  title: string;
  addLabel: string;
  limit: number;
  emptyItem: Item;
  getItemName(number: number): string;
  ItemInputs: ComponentType<ItemInputsProps<Item>>;
}

interface ItemRowProps<Item> extends Pick<
  ListField<Item>,
  'updateItem' | 'removeItem'
> {
  definition: ListDefinition<Item>;
  item: Item;
  index: number;
  autoFocus: boolean;
  error: string | undefined;
}

function ItemRow<Item>({
  definition,
  item,
  index,
  autoFocus,
  error,
  updateItem,
  removeItem,
}: ItemRowProps<Item>): ReactElement {
  return (
    <View>
      <View style={styles.row}>
        <definition.ItemInputs
          item={item}
          number={index + 1}
          autoFocus={autoFocus}
          onChange={nextItem => updateItem(index, nextItem)}
        />
        <RemoveButton
          itemName={definition.getItemName(index + 1)}
          onPress={() => removeItem(index)}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

// memo drops the type parameter.
const MemoizedItemRow = memo(ItemRow) as typeof ItemRow;

export function ListEditor<Item>({
  definition,
  ...field
}: FieldProps<Item[]> & { definition: ListDefinition<Item> }): ReactElement {
  const { error, addedIndex, addItem, updateItem, removeItem } = useListField(
    field,
    definition.limit,
  );
  return (
    <Section title={definition.title} error={error}>
      <RowGroup>
        {field.value.map((item, index) => (
          <MemoizedItemRow
            key={index}
            definition={definition}
            item={item}
            index={index}
            autoFocus={index === addedIndex}
            error={field.itemErrors?.[index]}
            updateItem={updateItem}
            removeItem={removeItem}
          />
        ))}
        <ListRow
          icon="plus"
          color="accent"
          title={definition.addLabel}
          onPress={() => addItem(definition.emptyItem)}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 48 },
});
