import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import type { Parameter } from '../../types';

export const ParameterLinks = memo(function ParameterLinkChips({
  parameter,
}: {
  parameter: Parameter;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { parameterId: parameter.id };
  return (
    <ChipGroup label={t('detail.links.label')}>
      {!parameter.archived && (
        <Chip
          icon="bell"
          label={t('detail.links.remind')}
          onPress={() => navigation.navigate('Reminders', params)}
        />
      )}
      <Chip
        icon="document"
        label={t('detail.links.report')}
        onPress={() => navigation.navigate('Report', params)}
      />
      {parameter.type !== 'text' && (
        <Chip
          icon="insight"
          label={t('detail.links.insights')}
          onPress={() => navigation.navigate('Insights', params)}
        />
      )}
    </ChipGroup>
  );
});
