import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Localized } from '../../../config/languages';
import { useRecords } from '../../../hooks/useRecords';
import { useAppRuntime } from '../../../state/appRuntimeContext';
import { updateSettings } from '../../../state/recordActions';
import { Panel, PanelSection } from '../Panel';
import { PanelHeading } from '../PanelHeading';
import { SegmentedControl } from './SegmentedControl';

/** Each language is named in itself, so that its speakers can find it. */
const LANGUAGE_NAMES: Localized = { en: 'English', ru: 'Русский' };

export function NarrationPanel(): ReactElement {
  const { t } = useTranslation();
  const { recordStore } = useAppRuntime();
  const settings = useRecords(records => records.settings);
  return (
    <Panel>
      <PanelSection>
        <PanelHeading icon="language" tint="blue" title={t('settings.language')} />
        <SegmentedControl
          label={t('settings.language')}
          segments={LANGUAGES.map(language => ({
            value: language,
            label: LANGUAGE_NAMES[language],
            testID: `language-${language}`,
          }))}
          selectedValue={settings.language}
          onSelect={language => updateSettings(recordStore, { language })}
        />
      </PanelSection>
      <PanelSection>
        <PanelHeading icon="speaker" tint="green" title={t('settings.voice')} />
        <SegmentedControl
          label={t('settings.voice')}
          segments={[
            { value: false, label: t('settings.narrator'), testID: 'voice-narrator' },
            { value: true, label: t('settings.parentVoice'), testID: 'voice-parent' },
          ]}
          selectedValue={settings.useParentVoice}
          onSelect={useParentVoice => updateSettings(recordStore, { useParentVoice })}
        />
      </PanelSection>
    </Panel>
  );
}
