import type { ReactElement } from 'react';
import { ChildScreen } from '../components/common/ChildScreen';
import { LockedPanel } from '../components/limits/LockedPanel';
import { bandThemes } from '../config/bandThemes';
import type { ScreenProps } from '../config/routes';
import { getSection } from '../content/lookup';
import { phrases } from '../content/phrases';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePlayRedirect } from '../hooks/usePlayRedirect';

export function LockedScreen({ navigation, route }: ScreenProps<'Locked'>): ReactElement {
  usePlayRedirect('Locked', route.params);
  useAnnouncement(phrases.locked.audio);
  return (
    <ChildScreen scene={bandThemes[getSection(route.params.sectionId).bandId].scene}>
      <LockedPanel
        onAskParent={() => navigation.navigate('Gate', { target: 'Purchase' })}
        onBack={navigation.goBack}
      />
    </ChildScreen>
  );
}
