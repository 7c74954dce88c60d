import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/ListRow';
import { OptionRow } from '../../components/sheets/OptionSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import type { Parameter } from '../../types';

interface UnloggedDaysRowProps {
  /** The parameters whose unlogged days can count as "no" or 0. */
  parameters: Parameter[];
  zeroFilledIds: readonly string[];
  onChange(parameterId: string, isZeroFilled: boolean): void;
}

export function UnloggedDaysRow({ parameters, zeroFilledIds, onChange }: UnloggedDaysRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('insights.unlogged.title');
  const names = parameters
    .filter(({ id }) => zeroFilledIds.includes(id))
    .map(({ name }) => name)
    .join(', ');
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={names ? t('insights.unlogged.summary', { names }) : t('insights.unlogged.none')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SheetPortal>
          <Sheet
            title={title}
            footer={<Button label={t('common.done')} onPress={closeSheet} />}
            onClose={closeSheet}
          >
            <AppText tone="normal">{t('insights.unlogged.explanation')}</AppText>
            <View role="group" aria-label={title} style={styles.options}>
              {parameters.map(({ id, name, color, type }) => (
                <OptionRow
                  key={id}
                  role="checkbox"
                  label={name}
                  description={t(
                    `insights.unlogged.${['number', 'rating'].includes(type) ? 'asZero' : 'asNo'}`,
                  )}
                  dotColor={color}
                  isSelected={zeroFilledIds.includes(id)}
                  onPress={() => onChange(id, !zeroFilledIds.includes(id))}
                />
              ))}
            </View>
          </Sheet>
        </SheetPortal>
      )}
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: 2 } });
