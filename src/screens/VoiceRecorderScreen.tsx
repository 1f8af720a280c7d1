import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon } from '../components/common/Icon';
import { layoutStyles } from '../components/common/layoutStyles';
import { ParentModal } from '../components/parent/ParentModal';
import { ParentPressable } from '../components/parent/ParentPressable';
import { ParentScreen } from '../components/parent/ParentScreen';
import { parentStyles } from '../components/parent/parentStyles';
import { MicrophoneAccessPanel } from '../components/parent/recorder/MicrophoneAccessPanel';
import { RecordingList } from '../components/parent/recorder/RecordingList';
import { TakeEditor } from '../components/parent/recorder/TakeEditor';
import { TextField } from '../components/parent/TextField';
import { colors, spacing } from '../config/theme';
import type { Card } from '../content/types';
import { createCardSearch } from '../domain/cardSearch';
import { useMicrophoneAccess } from '../hooks/useMicrophoneAccess';

export function VoiceRecorderScreen(): ReactElement {
  const { t } = useTranslation();
  const { status, resolveAccess } = useMicrophoneAccess();
  const [searchCards] = useState(createCardSearch);
  const [query, setQuery] = useState('');
  const cards = useMemo(() => searchCards(query), [searchCards, query]);
  const [selectedCard, setSelectedCard] = useState<Card | null>(null);
  const nextCard = selectedCard && cards[cards.indexOf(selectedCard) + 1];

  const openSheet = useCallback((card: Card) => {
    Keyboard.dismiss();
    setSelectedCard(card);
  }, []);

  return (
    <ParentScreen title={t('recorder.title')}>
      <View style={[parentStyles.column, styles.header]}>
        <TextField
          label={t('recorder.search')}
          placeholder={t('recorder.search')}
          icon="search"
          testID="search-cards"
          value={query}
          autoCapitalize="none"
          returnKeyType="search"
          onChangeText={setQuery}
        >
          {query !== '' && (
            <ParentPressable
              label={t('recorder.clearSearch')}
              style={layoutStyles.centered}
              onPress={() => setQuery('')}
            >
              <Icon name="close" size={16} color={colors.mutedText} />
            </ParentPressable>
          )}
        </TextField>
        {status !== null && status !== 'granted' && (
          <MicrophoneAccessPanel status={status} onResolve={resolveAccess} />
        )}
      </View>
      <RecordingList cards={cards} isFiltered={query !== ''} onSelect={openSheet} />
      {selectedCard && (
        <ParentModal variant="sheet" onDismiss={() => setSelectedCard(null)}>
          <TakeEditor
            key={selectedCard.id}
            card={selectedCard}
            canRecord={status === 'granted'}
            onNext={nextCard ? () => setSelectedCard(nextCard) : null}
            onClose={() => setSelectedCard(null)}
          />
        </ParentModal>
      )}
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.medium, paddingVertical: spacing.tiny },
});
