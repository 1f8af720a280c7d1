import type { ReactElement } from 'react';
import { colors } from '../../../config/theme';
import { Icon } from '../../common/Icon';
import { PanelSection } from '../Panel';
import { PanelHeading, type PanelHeadingProps } from '../PanelHeading';
import { ParentPressable } from '../ParentPressable';

interface LinkRowProps extends Omit<PanelHeadingProps, 'children'> {
  testID: string;
  onPress: () => void;
}

export function LinkRow({ testID, onPress, ...headingProps }: LinkRowProps): ReactElement {
  const { title, caption } = headingProps;
  return (
    <ParentPressable
      label={caption ? `${title}. ${caption}` : title}
      testID={testID}
      onPress={onPress}
    >
      <PanelSection>
        <PanelHeading {...headingProps}>
          <Icon name="caretRight" size={16} color={colors.mutedText} />
        </PanelHeading>
      </PanelSection>
    </ParentPressable>
  );
}
