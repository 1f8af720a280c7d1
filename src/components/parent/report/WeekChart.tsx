import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../config/theme';
import type { DayMinutes } from '../../../domain/progressReport';
import { MutedText, ThemedText } from '../../common/ThemedText';
import { Panel, PanelSection } from '../Panel';
import { PanelHeading } from '../PanelHeading';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 104;
/** Keeps a few minutes from filling the chart. */
const MIN_AXIS_MINUTES = 10;

interface WeekChartProps {
  /** Ends with today. */
  days: DayMinutes[];
}

export function WeekChart({ days }: WeekChartProps): ReactElement {
  const { t } = useTranslation();
  const weekdayNames = t('report.weekdays', { returnObjects: true });
  const axisMinutes = Math.max(MIN_AXIS_MINUTES, ...days.map(day => day.minutes));
  return (
    <Panel>
      <PanelSection>
        <PanelHeading
          icon="clock"
          tint="yellow"
          title={t('report.week')}
          caption={t('report.minuteCount', { count: sumBy(days, day => day.minutes) })}
        />
        <View style={styles.chart}>
          {days.map(({ date, weekdayIndex, minutes }, dayIndex) => {
            const isToday = dayIndex === days.length - 1;
            const DayText = isToday ? ThemedText : MutedText;
            const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * minutes) / axisMinutes);
            return (
              <View
                key={date}
                accessible
                role="img"
                aria-label={`${weekdayNames[weekdayIndex]}: ${t('report.minuteCount', { count: minutes })}`}
                style={styles.day}
              >
                <DayText size="caption">{minutes}</DayText>
                <View
                  style={[
                    styles.bar,
                    isToday && styles.todayBar,
                    minutes === 0 && styles.emptyBar,
                    { height },
                  ]}
                />
                <DayText size="caption" maxFontScale={1.1}>
                  {weekdayNames[weekdayIndex]}
                </DayText>
              </View>
            );
          })}
        </View>
      </PanelSection>
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: spacing.tiny },
  bar: { width: '64%', borderRadius: spacing.small, backgroundColor: colors.primaryLight },
  todayBar: { backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.track },
});
