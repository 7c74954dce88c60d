import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/controls/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabScreen } from '../../components/Screen';
import { useBackButton } from '../../components/useBackButton';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme';
import { useOpenNewParameter } from '../shared/useOpenNewParameter';
import { DashboardCards } from './DashboardCards';
import { Welcome } from './Welcome';

function AllArchived() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="archive"
      title={t('dashboard.allArchived.title')}
      message={t('dashboard.allArchived.message')}
    >
      <Button
        label={t('dashboard.allArchived.action')}
        onPress={() => navigation.navigate('Parameters')}
      />
    </EmptyState>
  );
}

export function DashboardTab() {
  const { t } = useTranslation();
  const { today, parameters, activeParameters } = useCatalog();
  const { formatDay } = useFormatter();
  const openNewParameter = useOpenNewParameter();
  const [isEditing, setIsEditing] = useState(false);
  useBackButton(useIsFocused() && isEditing, () => setIsEditing(false));
  const todayTitles = { title: t('format.today'), subtitle: formatDay(today, 'longDay') };

  if (activeParameters.length === 0) {
    return (
      <TabScreen {...todayTitles} width="panes">
        {parameters.length === 0 ? <Welcome /> : <AllArchived />}
      </TabScreen>
    );
  }
  const titles = isEditing
    ? { title: t('dashboard.edit.title'), subtitle: t('dashboard.edit.subtitle') }
    : todayTitles;
  const actions = isEditing ? (
    <Button
      label={t('common.done')}
      style={styles.doneButton}
      onPress={() => setIsEditing(false)}
    />
  ) : (
    <>
      <IconButton
        icon="edit"
        label={t('dashboard.edit.title')}
        onPress={() => setIsEditing(true)}
      />
      <IconButton icon="plus" label={t('screens.ParameterCreate')} onPress={openNewParameter} />
    </>
  );
  return (
    <TabScreen {...titles} width="panes" isScrollable={false} actions={actions}>
      <DashboardCards isEditing={isEditing} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  doneButton: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill },
});
