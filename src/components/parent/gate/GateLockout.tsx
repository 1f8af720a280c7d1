import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { durationsMs } from '../../../config/durations';
import { colors } from '../../../config/theme';
import { useLockoutCountdown } from '../../../hooks/useLockoutCountdown';
import { GlyphText } from '../../common/ThemedText';
import { EmptyState } from '../EmptyState';
import { MeterBar } from '../MeterBar';

interface GateLockoutProps {
  gateLockedUntil: string;
}

export function GateLockout({ gateLockedUntil }: GateLockoutProps): ReactElement {
  const { t } = useTranslation();
  const remainingMs = useLockoutCountdown(gateLockedUntil);
  return (
    <EmptyState title={t('gate.lockoutTitle')} message={t('gate.lockoutMessage')}>
      <GlyphText size="display" role="timer" testID="gate-lockout">
        {t('common.seconds', { seconds: Math.ceil(remainingMs / 1000) })}
      </GlyphText>
      <MeterBar
        label={t('gate.timeLeft')}
        fraction={remainingMs / durationsMs.gateLockout}
        color={colors.primary}
      />
    </EmptyState>
  );
}
