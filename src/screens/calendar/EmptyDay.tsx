import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Button } from '../../components/controls/Button';
import { useCatalog } from '../../context/catalog';
import { SPACE } from '../../theme';
import type { DayNumber } from '../../types';

interface EmptyDayProps {
  day: DayNumber;
  canAddEntry: boolean;
}

export function EmptyDay({ day, canAddEntry }: EmptyDayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, parameters } = useCatalog();
  return (
    <Card style={styles.card}>
      <AppText variant="bodyBold" isCentered>
        {t('calendar.nothingLogged')}
      </AppText>
      {(canAddEntry || day > today) && (
        <AppText variant="caption" tone="quiet" isCentered>
          {t(canAddEntry ? 'calendar.emptyDayHint' : 'calendar.futureDayHint')}
        </AppText>
      )}
      {parameters.length === 0 && (
        <Button
          icon="plus"
          label={t('calendar.createParameter')}
          style={styles.button}
          onPress={() => navigation.navigate('ParameterCreate')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingVertical: SPACE.xl },
  button: { marginTop: SPACE.md },
});
