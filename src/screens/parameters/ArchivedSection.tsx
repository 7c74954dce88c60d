import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorDot } from '../../components/ColorDot';
import { Button } from '../../components/controls/Button';
import { ListRow, RowCard } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { SPACE } from '../../theme';
import { useToggleArchived } from '../shared/useToggleArchived';

export function ArchivedSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTypeName } = useFormatter();
  const toggleArchived = useToggleArchived();
  const archivedParameters = useCatalog().parameters.filter(parameter => parameter.archived);

  if (archivedParameters.length === 0) {
    return null;
  }
  return (
    <Section title={t('organize.parameters.archived')}>
      <RowCard>
        {archivedParameters.map(parameter => (
          <View key={parameter.id} style={styles.row}>
            <View style={styles.link}>
              <ListRow
                title={parameter.name}
                subtitle={formatTypeName(parameter)}
                leading={<ColorDot color={parameter.color} size={12} />}
                trailing={false}
                onPress={() =>
                  navigation.navigate('ParameterDetail', {
                    parameterId: parameter.id,
                    period: 'all',
                  })
                }
              />
            </View>
            <Button
              variant="text"
              label={t('editor.unarchive.action')}
              accessibilityLabel={t('editor.unarchive.label', { name: parameter.name })}
              onPress={() => toggleArchived(parameter)}
            />
          </View>
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.sm },
  link: { flex: 1 },
});
