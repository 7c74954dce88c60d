import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Category, type CategoryKind, deleteTag } from '../../actions/categories';
import { ReorderRow } from '../../components/reorder/ReorderRow';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog } from '../../context/catalog';
import { useShowToast } from '../../context/toast';
import { useRunAction } from '../../context/useRunAction';
import { CategorySheet } from '../shared/CategorySheet';
import { DeleteGroupDialog } from './DeleteGroupDialog';

interface CategoryRowProps {
  kind: CategoryKind;
  category: Category;
}

export function CategoryRow({ kind, category }: CategoryRowProps) {
  const { t } = useTranslation();
  const { parameters, parameterTags } = useCatalog();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const [openSheet, setOpenSheet] = useState<'edit' | 'deleteGroup' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const name = t(`organize.${kind}.displayName`, { name: category.name });
  const parameterCount =
    kind === 'group'
      ? parameters.filter(parameter => parameter.groupId === category.id).length
      : parameterTags.filter(link => link.tagId === category.id).length;

  function deleteTagWithUndo(): void {
    closeSheet();
    runAction(async context => {
      const undo = await deleteTag(context, category.id);
      showToast({ message: t('organize.deleted', { name }), undo });
    });
  }

  return (
    <>
      <ReorderRow
        name={name}
        caption={t('organize.parameterCount', { count: parameterCount })}
        color={category.color}
        onEdit={() => setOpenSheet('edit')}
      />
      {openSheet === 'edit' && (
        <SheetPortal>
          <CategorySheet
            kind={kind}
            category={category}
            onDelete={kind === 'group' ? () => setOpenSheet('deleteGroup') : deleteTagWithUndo}
            onClose={closeSheet}
          />
        </SheetPortal>
      )}
      {openSheet === 'deleteGroup' && (
        <SheetPortal>
          <DeleteGroupDialog
            group={category}
            parameterCount={parameterCount}
            onClose={closeSheet}
          />
        </SheetPortal>
      )}
    </>
  );
}
