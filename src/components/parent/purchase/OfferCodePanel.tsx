import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { RedemptionResult } from '../../../domain/offerCodeRedemption';
import { useAppRuntime } from '../../../state/appRuntimeContext';
import { redeemOfferCode } from '../../../state/recordActions';
import { ThemedText } from '../../common/ThemedText';
import { ActionButton } from '../buttons';
import { Notice, type NoticeTone } from '../Notice';
import { Panel, PanelSection } from '../Panel';
import { TextField } from '../TextField';

const RESULT_TONES: Partial<Record<RedemptionResult, NoticeTone>> = {
  ok: 'success',
  notNeeded: 'info',
};

export function OfferCodePanel(): ReactElement {
  const { t } = useTranslation();
  const { recordStore, services } = useAppRuntime();
  const [input, setInput] = useState('');
  const [result, setResult] = useState<RedemptionResult | null>(null);
  const tone = result && (RESULT_TONES[result] ?? 'error');

  function handleChange(text: string): void {
    setInput(text);
    setResult(null);
  }

  function handleRedeem(): void {
    const newResult = redeemOfferCode(recordStore, input, services.offerCodeKey);
    setResult(newResult);
    if (newResult === 'ok') {
      Keyboard.dismiss();
    }
  }

  return (
    <Panel>
      <PanelSection>
        <ThemedText>{t('offerCode.title')}</ThemedText>
        <TextField
          label={t('offerCode.title')}
          testID="offer-code"
          placeholder={t('offerCode.placeholder')}
          value={input}
          hasError={tone === 'error'}
          autoCapitalize="characters"
          keyboardType="ascii-capable"
          returnKeyType="done"
          onChangeText={handleChange}
          onSubmitEditing={handleRedeem}
        />
        {result && tone && <Notice tone={tone} message={t(`offerCode.results.${result}`)} />}
        <ActionButton
          label={t('offerCode.redeem')}
          tone="neutral"
          testID="redeem"
          onPress={handleRedeem}
        />
      </PanelSection>
    </Panel>
  );
}
