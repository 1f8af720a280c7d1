import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { durationsMs } from '../../../config/durations';
import { colors, radii } from '../../../config/theme';
import type { LevelSample } from '../../../hooks/useVoiceRecorder';

const BAR_COUNT = 36;
const BAR_DURATION_MS = durationsMs.maxRecording / BAR_COUNT;
const BAR_WIDTH = 5;
const METER_HEIGHT = 52;

interface LevelMeterProps {
  samples: LevelSample[];
  color: string;
}

/** The input level of a take, on a timeline as long as the longest take. */
export function LevelMeter({ samples, color }: LevelMeterProps): ReactElement {
  const elapsedMs = samples.at(-1)?.elapsedMs ?? 0;
  return (
    <View style={styles.meter}>
      {range(BAR_COUNT).map(barIndex => {
        const levels = samples
          .filter(sample => Math.floor(sample.elapsedMs / BAR_DURATION_MS) === barIndex)
          .map(sample => sample.level);
        const height = BAR_WIDTH + (METER_HEIGHT - BAR_WIDTH) * Math.max(0, ...levels);
        const backgroundColor = barIndex * BAR_DURATION_MS < elapsedMs ? color : colors.inactiveDot;
        return <View key={barIndex} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    height: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill },
});
