import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ChipsField } from '@/components/form/ChipsField';
import { EditorContent } from '@/components/form/EditorContent';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { LabelField } from '@/components/records/LabelField';
import { TypeField } from '@/components/records/TypeField';
import { useDeleteEntry } from '@/hooks/history/useDeleteEntry';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import {
  useSaveWishlistItem,
  useWishlistEditorData,
} from '@/hooks/wishlist/useWishlistItems';
import { useServices } from '@/store/ServicesContext';
import type { StackRouteProps } from '@/types/navigation';
import type { WishlistEditorData, WishlistItemFields } from '@/types/wishlist';
import {
  createItemFormSchema,
  toItemFormValues,
} from '@/utils/wishlist/wishlistItemForm';
import { PRIORITIES, PRIORITY_LABELS } from '@/utils/wishlist/wishlistText';

const PRIORITY_OPTIONS = PRIORITIES.map(priority => ({
  value: priority,
  label: PRIORITY_LABELS[priority],
}));

type ItemFormProps = WishlistEditorData & { wishlistId: string };

const ItemForm = ({
  item,
  wishlists,
  wishlistId,
}: ItemFormProps): ReactNode => {
  const { locale } = useServices();
  const formatters = useFormatters();
  const showToast = useToast();
  const saveItem = useSaveWishlistItem();
  const deleteItem = useDeleteEntry('wishlist_item', 'Item deleted');
  const form = useForm({
    resolver: zodResolver(createItemFormSchema(locale.decimalSeparator)),
    defaultValues: toItemFormValues(item, wishlistId, formatters),
  });
  const { control } = form;

  const saveFields = async (fields: WishlistItemFields) => {
    await saveItem({ initial: item, fields });
    const wishlist = wishlists.find(({ id }) => id === fields.wishlistId);
    showToast({
      message: wishlist ? `Saved to “${wishlist.name}”` : 'Item saved',
    });
  };

  return (
    <FormScreen
      title={item ? 'Edit wishlist item' : 'New wishlist item'}
      form={form}
      onSave={saveFields}
      deleteAction={
        item
          ? {
              label: 'Delete item',
              confirmation: {
                title: `Delete ${item.name}?`,
                message: 'It leaves your wishlist, along with its notes.',
                confirmLabel: 'Delete',
              },
              onDelete: () => deleteItem(item.id),
            }
          : undefined
      }
    >
      <TypeField control={control} name="typeId" label="Type" clearable />
      <FieldRow>
        <LabelField
          control={control}
          name="brandName"
          label="Brand"
          entity="brand"
        />
        <TextField
          control={control}
          name="model"
          label="Model"
          placeholder="Required"
          autoCapitalize="words"
          autoCorrect={false}
        />
      </FieldRow>
      <FieldRow>
        <MoneyField
          control={control}
          name="targetPriceCents"
          label="Target price"
          placeholder="Optional"
        />
        {wishlists.length > 1 && (
          <SelectField
            control={control}
            name="wishlistId"
            label="List"
            options={wishlists.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
          />
        )}
      </FieldRow>
      <ChipsField
        control={control}
        name="priority"
        label="Priority"
        options={PRIORITY_OPTIONS}
      />
      <TextField
        multiline
        control={control}
        name="notes"
        label="Notes"
        placeholder="Finish, years, what to check before buying"
      />
    </FormScreen>
  );
};

export const WishlistItemEditorScreen = ({
  route,
}: StackRouteProps<'WishlistItemEditor'>): ReactNode => {
  const { wishlistId, wishlistItemId } = route.params;
  const editorQuery = useWishlistEditorData(wishlistItemId);

  return (
    <EditorContent query={editorQuery} recordName="item">
      {editorData => <ItemForm {...editorData} wishlistId={wishlistId} />}
    </EditorContent>
  );
};
