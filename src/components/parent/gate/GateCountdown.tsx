import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { durationsMs } from '../../../config/durations';
import { colors } from '../../../config/theme';
import { useInterval } from '../../../hooks/useInterval';
import { useTimeout } from '../../../hooks/useTimeout';
import { layoutStyles } from '../../common/layoutStyles';
import { MutedText } from '../../common/ThemedText';
import { MeterBar } from '../MeterBar';

const TICK_INTERVAL_MS = 250;

interface GateCountdownProps {
  width: number;
  onTimeout: () => void;
}

/** Counts down the time for one question, from its mount. */
export function GateCountdown({ width, onTimeout }: GateCountdownProps): ReactElement {
  const { t } = useTranslation();
  const [deadlineMs] = useState(() => performance.now() + durationsMs.gateTimeout);
  const [remainingMs, setRemainingMs] = useState<number>(durationsMs.gateTimeout);
  useInterval(TICK_INTERVAL_MS, () => setRemainingMs(Math.max(0, deadlineMs - performance.now())));
  useTimeout(true, durationsMs.gateTimeout, onTimeout);

  return (
    <View style={[layoutStyles.row, { width }]}>
      <View style={layoutStyles.fill}>
        <MeterBar
          label={t('gate.timeLeft')}
          fraction={remainingMs / durationsMs.gateTimeout}
          color={colors.primary}
        />
      </View>
      <MutedText align="right" style={styles.seconds}>
        {t('common.seconds', { seconds: Math.ceil(remainingMs / 1000) })}
      </MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  seconds: { minWidth: 38 },
});
