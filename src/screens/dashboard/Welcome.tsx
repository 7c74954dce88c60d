import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { SPACE } from '../../theme';
import { StarterChips } from '../shared/StarterChips';
import { WelcomeArt } from './WelcomeArt';

/** The Dashboard of an app without parameters. */
export function Welcome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <WelcomeArt />
      <AppText role="heading" aria-level={2} variant="heading" isCentered style={styles.spaced}>
        {t('dashboard.welcome.title')}
      </AppText>
      <AppText tone="normal" isCentered>
        {t('dashboard.welcome.message')}
      </AppText>
      <Button
        icon="plus"
        label={t('dashboard.welcome.create')}
        style={[styles.spaced, styles.createButton]}
        onPress={() => navigation.navigate('ParameterCreate')}
      />
      <AppText variant="overline" tone="quiet" isCentered style={styles.spaced}>
        {t('dashboard.welcome.starters')}
      </AppText>
      <View style={styles.starters}>
        <StarterChips onSelect={starter => navigation.navigate('ParameterCreate', { starter })} />
      </View>
      <Button
        variant="text"
        icon="table"
        label={t('screens.SpreadsheetImport')}
        onPress={() => navigation.navigate('SpreadsheetImport')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    gap: SPACE.sm,
    width: '100%',
    maxWidth: 400,
  },
  spaced: { marginTop: SPACE.md },
  createButton: { alignSelf: 'stretch' },
  starters: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.sm,
  },
});
