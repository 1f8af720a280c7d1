import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InsetView } from '../components/common/InsetView';
import { ActionButton } from '../components/parent/buttons';
import { EmptyState } from '../components/parent/EmptyState';
import { ParentColumn } from '../components/parent/ParentColumn';
import { parentStyles } from '../components/parent/parentStyles';

interface FailureScreenProps {
  failure: 'unreadable' | 'crash';
  onRetry: () => void;
}

/** Replaces the navigator when storage is unreadable or a render fails. */
export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={parentStyles.screen}>
      <InsetView>
        <ParentColumn contentContainerStyle={parentStyles.centeredContent}>
          <EmptyState title={t(`launch.${failure}Title`)} message={t(`launch.${failure}Message`)}>
            <ActionButton
              label={t(failure === 'crash' ? 'launch.restart' : 'common.retry')}
              testID="retry"
              onPress={onRetry}
            />
          </EmptyState>
        </ParentColumn>
      </InsetView>
    </View>
  );
}
