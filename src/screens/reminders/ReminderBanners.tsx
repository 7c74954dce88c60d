import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { requestReminderPermission } from '../../actions/reminders/editReminders';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Button } from '../../components/controls/Button';
import { IconBadge } from '../../components/icons/IconBadge';
import { useServices } from '../../context/services';
import { type ActionTask, useRunAction } from '../../context/useRunAction';
import { MAX_TRIGGER_COUNT } from '../../domain/reminderPlan';
import { SPACE } from '../../theme';
import type { ReminderOverview } from './useReminderOverview';

type ActionBannerKind = 'denied' | 'undetermined' | 'inexact';

interface BannerProps {
  kind: ActionBannerKind | 'deniedInBrowser' | 'unavailable' | 'overLimit';
  children?: ReactNode;
}

function Banner({ kind, children }: BannerProps) {
  const { t } = useTranslation();
  const isAdvice = kind === 'inexact' || kind === 'undetermined';
  return (
    <Card role="alert" style={styles.card}>
      <View style={styles.row}>
        <IconBadge name={isAdvice ? 'bell' : 'alert'} tone={isAdvice ? 'action' : 'danger'} />
        <View style={styles.text}>
          <AppText variant="bodyBold">{t(`reminders.banner.${kind}.title`)}</AppText>
          <AppText variant="caption" tone="normal">
            {t(`reminders.banner.${kind}.message`, { limit: MAX_TRIGGER_COUNT })}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

function ActionBanner({ kind, action }: { kind: ActionBannerKind; action: ActionTask }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  return (
    <Banner kind={kind}>
      <Button
        label={t(`reminders.banner.${kind}.action`)}
        variant="secondary"
        onPress={() => runAction(action)}
      />
    </Banner>
  );
}

/** Explains whatever keeps reminders from appearing, or from appearing on time. */
export function ReminderBanners({ plan, permission, isExact }: ReminderOverview) {
  const { openSettings, exactAlarms } = useServices().reminders ?? {};
  const hasActiveReminder = plan.some(({ status }) => status === 'active');
  switch (permission) {
    case 'unavailable':
      return <Banner kind="unavailable" />;
    case 'denied':
      return openSettings ? (
        <ActionBanner kind="denied" action={openSettings} />
      ) : (
        <Banner kind="deniedInBrowser" />
      );
    case 'undetermined':
      return (
        hasActiveReminder && <ActionBanner kind="undetermined" action={requestReminderPermission} />
      );
    case 'granted':
      return (
        <>
          {plan.some(({ status }) => status === 'overLimit') && <Banner kind="overLimit" />}
          {hasActiveReminder && exactAlarms && !isExact && (
            <ActionBanner kind="inexact" action={exactAlarms.openSettings} />
          )}
        </>
      );
  }
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.md },
  text: { flex: 1, gap: 2 },
});
