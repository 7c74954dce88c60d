import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { type CategoryKind, reorderCategories } from '../../actions/categories';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { EmptyState } from '../../components/EmptyState';
import { ReorderGrid } from '../../components/reorder/ReorderGrid';
import { REORDER_ROW_HEIGHT } from '../../components/reorder/ReorderRow';
import { StackScreen } from '../../components/Screen';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog } from '../../context/catalog';
import { SPACE } from '../../theme';
import { CategorySheet } from '../shared/CategorySheet';
import { CategoryRow } from './CategoryRow';

const KINDS: CategoryKind[] = ['group', 'tag'];

export function GroupsAndTagsPage() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<CategoryKind>('group');
  const [isCreating, setIsCreating] = useState(false);
  const categories = useCatalog()[`${kind}s`];
  const explanation = t(`organize.${kind}.explanation`);
  return (
    <StackScreen
      title={t('screens.GroupsAndTags')}
      isScrollable={false}
      footer={
        <Button icon="plus" label={t(`organize.${kind}.new`)} onPress={() => setIsCreating(true)} />
      }
    >
      <View style={styles.switcher}>
        <SegmentedControl
          label={t('screens.GroupsAndTags')}
          options={KINDS.map(value => ({ value, label: t(`organize.${value}.title`) }))}
          value={kind}
          onChange={value => setKind(value)}
        />
      </View>
      {categories.length === 0 ? (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState icon={kind} title={t(`organize.${kind}.emptyTitle`)} message={explanation} />
        </ScrollView>
      ) : (
        <ReorderGrid
          key={kind}
          items={categories}
          cellHeight={REORDER_ROW_HEIGHT}
          footer={
            <AppText variant="caption" tone="quiet">
              {explanation}
            </AppText>
          }
          getName={({ name }) => t(`organize.${kind}.displayName`, { name })}
          renderItem={category => <CategoryRow kind={kind} category={category} />}
          onReorder={(context, orderedIds) => reorderCategories(context, kind, orderedIds)}
        />
      )}
      {isCreating && (
        <SheetPortal>
          <CategorySheet kind={kind} onClose={() => setIsCreating(false)} />
        </SheetPortal>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  empty: { flexGrow: 1 },
});
