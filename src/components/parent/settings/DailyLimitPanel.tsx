import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../config/theme';
import {
  BONUS_MINUTES,
  DAILY_LIMIT_MINUTES,
  getPlayDay,
  getRemainingSeconds,
  roundPlayedMinutes,
} from '../../../domain/playTime';
import { useLocalDate } from '../../../hooks/useLocalDate';
import { useRecords } from '../../../hooks/useRecords';
import { useAppRuntime } from '../../../state/appRuntimeContext';
import { grantBonusTime, updateSettings } from '../../../state/recordActions';
import { layoutStyles } from '../../common/layoutStyles';
import { MutedText, ThemedText } from '../../common/ThemedText';
import { IconButton, TextButton } from '../buttons';
import { MeterBar } from '../MeterBar';
import { Panel, PanelSection } from '../Panel';
import { PanelHeading } from '../PanelHeading';
import { ParentPressable } from '../ParentPressable';
import { SwitchFace } from './SwitchFace';

export function DailyLimitPanel(): ReactElement {
  const { t } = useTranslation();
  const { recordStore } = useAppRuntime();
  const today = useLocalDate();
  const limitMin = useRecords(records => records.settings.dailyLimitMin);
  const secondsPlayed = useRecords(records => getPlayDay(records.playDays, today).secondsPlayed);
  const remainingSeconds = useRecords(records => getRemainingSeconds(records, today));
  const { min, max, step, initial } = DAILY_LIMIT_MINUTES;
  const hasLimit = limitMin !== null;

  function setLimit(dailyLimitMin: number | null): void {
    updateSettings(recordStore, { dailyLimitMin });
  }

  return (
    <Panel>
      <PanelSection>
        <ParentPressable
          role="switch"
          aria-checked={hasLimit}
          label={t('settings.dailyLimit')}
          testID="toggle-limit"
          onPress={() => setLimit(hasLimit ? null : initial)}
        >
          <PanelHeading icon="hourglass" tint="yellow" title={t('settings.dailyLimit')}>
            <SwitchFace isOn={hasLimit} />
          </PanelHeading>
        </ParentPressable>
        {hasLimit ? (
          <>
            <View style={layoutStyles.row}>
              <IconButton
                label={t('settings.lowerLimit')}
                icon="minus"
                size={48}
                isDisabled={limitMin <= min}
                onPress={() => setLimit(limitMin - step)}
              />
              <ThemedText
                size="title"
                weight="black"
                align="center"
                aria-live="polite"
                style={layoutStyles.fill}
              >
                {t('common.minutes', { minutes: limitMin })}
              </ThemedText>
              <IconButton
                label={t('settings.raiseLimit')}
                icon="plus"
                size={48}
                isDisabled={limitMin >= max}
                onPress={() => setLimit(limitMin + step)}
              />
            </View>
            <MeterBar
              label={t('settings.limitUsage')}
              fraction={secondsPlayed / (secondsPlayed + remainingSeconds)}
              color={colors.hint}
            />
            <View style={styles.footer}>
              <MutedText>
                {remainingSeconds === 0
                  ? t('settings.limitUsedUp')
                  : t('settings.minutesLeft', { count: Math.ceil(remainingSeconds / 60) })}
              </MutedText>
              <TextButton
                label={t('settings.addBonus', { minutes: BONUS_MINUTES })}
                size="caption"
                testID="add-bonus"
                onPress={() => grantBonusTime(recordStore, today, limitMin)}
              />
            </View>
          </>
        ) : (
          <MutedText>
            {t('settings.limitOff', { count: roundPlayedMinutes(secondsPlayed) })}
          </MutedText>
        )}
      </PanelSection>
    </Panel>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
    marginBottom: -spacing.small,
    marginTop: -spacing.tiny,
  },
});
