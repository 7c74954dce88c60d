import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { Touchable } from '../../components/controls/Touchable';
import { ErrorText } from '../../components/ErrorText';
import { Icon } from '../../components/icons/Icon';
import { createThemedStyles, usePalette } from '../../context/theme';
import { joinCaption } from '../../i18n/valueFormat';
import type { BillingProduct } from '../../services/billing';
import { RADIUS, SPACE } from '../../theme';

const PLAN_HEIGHT = 72;

interface PlanPickerProps {
  /** `null` while loading, and empty after a failure. */
  products: BillingProduct[] | null;
  selectedId: string | undefined;
  disabled: boolean;
  onSelect(productId: string): void;
  onRetry(): void;
}

export function PlanPicker({ products, selectedId, disabled, onSelect, onRetry }: PlanPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();

  if (products === null) {
    return (
      <View style={styles.placeholder}>
        <ActivityIndicator aria-hidden color={palette.action} />
        <AppText variant="caption" tone="normal" style={styles.text}>
          {t('pro.loadingPrices')}
        </AppText>
      </View>
    );
  }
  if (products.length === 0) {
    return (
      <View style={styles.placeholder}>
        <Icon name="alert" tone="danger" />
        <View style={styles.text}>
          <ErrorText message={t('pro.pricesFailed')} />
        </View>
        <Button label={t('common.retry')} variant="text" onPress={onRetry} />
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('pro.plans')} style={styles.plans}>
      {products.map(({ id, title, price }) => (
        <Touchable
          key={id}
          role="radio"
          label={joinCaption(title, price)}
          aria-checked={id === selectedId}
          disabled={disabled}
          onPress={() => onSelect(id)}
          style={[styles.plan, id === selectedId && styles.selectedPlan]}
        >
          <View style={styles.text}>
            <AppText variant="captionBold" tone="normal">
              {title}
            </AppText>
            <AppText variant="heading" maxFontSizeMultiplier={1.3}>
              {price}
            </AppText>
          </View>
          <View style={[styles.radio, id === selectedId && styles.selectedRadio]}>
            {id === selectedId && <Icon name="check" size={14} tone="onAction" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(palette => {
  const box = {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: PLAN_HEIGHT,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: palette.control,
  } as const;
  return {
    placeholder: { ...box, gap: SPACE.md },
    plans: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    plan: { ...box, flexGrow: 1, flexBasis: 136, borderWidth: 1.5, borderColor: palette.control },
    selectedPlan: { borderColor: palette.action, backgroundColor: palette.actionWash },
    text: { flex: 1 },
    radio: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 22,
      height: 22,
      borderRadius: RADIUS.pill,
      borderWidth: 1.5,
      borderColor: palette.textQuiet,
    },
    selectedRadio: { borderColor: palette.action, backgroundColor: palette.action },
  };
});
