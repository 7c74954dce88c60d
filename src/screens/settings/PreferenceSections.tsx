import { useTranslation } from 'react-i18next';
import { savePreferences } from '../../actions/preferences';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { SelectRow } from '../../components/controls/SelectRow';
import { RowCard } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useRunAction } from '../../context/useRunAction';
import { listWeekdays } from '../../domain/periods';
import { type Preferences, THEME_PREFERENCES } from '../../types';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function PreferenceSections() {
  const { t } = useTranslation();
  const { settings } = useCatalog();
  const { formatTime, formatWeekday } = useFormatter();
  const runAction = useRunAction();
  const saveChanges = (changes: Partial<Preferences>) =>
    runAction(context => savePreferences(context, changes));

  return (
    <>
      <Section title={t('settings.sections.appearance')}>
        <SegmentedControl
          label={t('settings.sections.appearance')}
          options={THEME_PREFERENCES.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={settings.theme}
          onChange={theme => saveChanges({ theme })}
        />
      </Section>
      <Section title={t('settings.sections.time')}>
        <RowCard>
          <SelectRow
            label={t('settings.weekStart')}
            options={listWeekdays(1).map(value => ({ value, label: formatWeekday(value, 'long') }))}
            value={settings.weekStart}
            onChange={weekStart => saveChanges({ weekStart })}
          />
          <SelectRow
            label={t('settings.dayStart')}
            hint={t('settings.dayStartHint')}
            options={HOURS.map(value => ({ value, label: formatTime(value * 60) }))}
            value={settings.dayStartHour}
            onChange={dayStartHour => saveChanges({ dayStartHour })}
          />
        </RowCard>
      </Section>
    </>
  );
}
