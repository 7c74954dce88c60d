import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Category, type CategoryKind, saveCategory } from '../../actions/categories';
import { ColorPicker } from '../../components/controls/ColorPicker';
import { TextField } from '../../components/controls/TextField';
import { EditorSheet } from '../../components/sheets/EditorSheet';
import { useCatalog } from '../../context/catalog';
import { useSubmission } from '../../context/useSubmission';
import { getPresetColor } from '../../domain/colors';

interface CategorySheetProps {
  kind: CategoryKind;
  /** Omitted for a new group or tag. */
  category?: Category;
  onSaved?(category: Category): void;
  onDelete?(): void;
  /** Also called after `onSaved`. */
  onClose(): void;
}

/** Creates or edits a group or a tag. Render it in a `SheetPortal`. */
export function CategorySheet({ kind, category, onSaved, onDelete, onClose }: CategorySheetProps) {
  const { t } = useTranslation();
  const categoryCount = useCatalog()[`${kind}s`].length;
  const { submit, getError, clearError } = useSubmission();
  const initialName = category?.name ?? '';
  const [name, setName] = useState(initialName);
  const [color, setColor] = useState(category?.color ?? getPresetColor(categoryCount));

  function submitForm(): void {
    submit(async context => {
      const savedCategory = await saveCategory(context, kind, { id: category?.id, name, color });
      onSaved?.(savedCategory);
      onClose();
    });
  }

  return (
    <EditorSheet
      title={t(`organize.${kind}.${category ? 'edit' : 'new'}`)}
      error={getError()}
      hasTypedText={name !== initialName}
      deleteAction={onDelete && { label: t(`organize.${kind}.delete`), onPress: onDelete }}
      onSave={submitForm}
      onClose={onClose}
    >
      <TextField
        autoFocus={!category}
        autoCapitalize={kind === 'tag' ? 'none' : 'sentences'}
        enterKeyHint="done"
        label={t('organize.name')}
        placeholder={t(`organize.${kind}.placeholder`)}
        value={name}
        error={getError('name')}
        onChangeText={text => {
          setName(text);
          clearError();
        }}
        onSubmitEditing={submitForm}
      />
      <ColorPicker color={color} onChange={setColor} />
    </EditorSheet>
  );
}
