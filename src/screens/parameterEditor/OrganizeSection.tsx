import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CategoryKind } from '../../actions/categories';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { Field } from '../../components/controls/Field';
import { Section } from '../../components/Section';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog } from '../../context/catalog';
import { toggleItem } from '../../domain/lists';
import { CategorySheet } from '../shared/CategorySheet';
import { FormCard } from './FormCard';
import type { FormSectionProps } from './formValues';

export function OrganizeSection({ values: { groupId, tagIds }, onChange }: FormSectionProps) {
  const { t } = useTranslation();
  const { groups, tags } = useCatalog();
  const [newKind, setNewKind] = useState<CategoryKind | null>(null);

  function toggleTag(tagId: string): void {
    onChange({ tagIds: toggleItem(tagIds, tagId) });
  }

  return (
    <Section title={t('editor.sections.organize')}>
      <FormCard>
        <Field label={t('editor.group')}>
          <ChipGroup role="radiogroup" label={t('editor.group')}>
            <Chip
              role="radio"
              label={t('common.ungrouped')}
              isSelected={groupId === null}
              onPress={() => onChange({ groupId: null })}
            />
            {groups.map(({ id, name, color }) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                dotColor={color}
                isSelected={id === groupId}
                onPress={() => onChange({ groupId: id })}
              />
            ))}
            <Chip icon="plus" label={t('organize.group.new')} onPress={() => setNewKind('group')} />
          </ChipGroup>
        </Field>
        <Field label={t('editor.tags')}>
          <ChipGroup label={t('editor.tags')}>
            {tags.map(({ id, name, color }) => (
              <Chip
                key={id}
                role="checkbox"
                label={t('organize.tag.displayName', { name })}
                dotColor={color}
                isSelected={tagIds.includes(id)}
                onPress={() => toggleTag(id)}
              />
            ))}
            <Chip icon="plus" label={t('organize.tag.new')} onPress={() => setNewKind('tag')} />
          </ChipGroup>
        </Field>
      </FormCard>
      {newKind && (
        <SheetPortal>
          <CategorySheet
            kind={newKind}
            onSaved={({ id }) => (newKind === 'group' ? onChange({ groupId: id }) : toggleTag(id))}
            onClose={() => setNewKind(null)}
          />
        </SheetPortal>
      )}
    </Section>
  );
}
