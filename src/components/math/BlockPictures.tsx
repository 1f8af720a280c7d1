import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { blockColors, type BlockColors } from '../../config/theme';
import type { Size } from '../common/gridLayout';
import { getBlockLayout, ROD_LENGTH, splitTensAndOnes } from './blockLayout';
import { Blocks, BLOCKS_MARGIN } from './Blocks';
import type { MathPictureProps } from './mathPictureProps';
import { GROUP_GAP, GROUP_PADDING, GroupRow, TintedGroup } from './TintedGroup';

interface BlockGroup {
  value: number;
  subtractedValue?: number;
  blockColors: BlockColors;
}

interface BlockGroupsProps extends Size {
  groups: BlockGroup[];
  label?: string;
}

/** Tinted groups side by side, with cubes of one size. */
function BlockGroups({ groups, label, width, height }: BlockGroupsProps): ReactElement {
  const widthInCubes = sumBy(
    groups,
    group => getBlockLayout(group.value).width + 2 * BLOCKS_MARGIN,
  );
  const freeWidth = width - groups.length * (2 * GROUP_PADDING + GROUP_GAP);
  const cubeSize = Math.min(
    freeWidth / widthInCubes,
    (height - 2 * GROUP_PADDING) / (ROD_LENGTH + 2 * BLOCKS_MARGIN),
  );
  return (
    <GroupRow width={width} height={height} label={label}>
      {groups.map(group => (
        <TintedGroup key={group.blockColors.face} color={group.blockColors.tint}>
          <Blocks {...group} cubeSize={cubeSize} />
        </TintedGroup>
      ))}
    </GroupRow>
  );
}

/** A two-digit number, with its tens and its ones in separate groups. */
export function BlockCount({ card, width, height }: MathPictureProps): ReactElement {
  const { t } = useTranslation();
  const { tens, ones } = splitTensAndOnes(card.mathFacts.a);
  const groups = [
    { value: tens * 10, blockColors: blockColors.tens },
    { value: ones, blockColors: blockColors.ones },
  ].filter(group => group.value > 0);
  return (
    <BlockGroups
      groups={groups}
      label={t('play.blocks', { tens, ones })}
      width={width}
      height={height}
    />
  );
}

/** Two addends in the operands' colors, or one number with the subtracted blocks struck through. */
export function BlockSum({ card, width, height }: MathPictureProps): ReactElement {
  const { a, b, op } = card.mathFacts;
  const firstGroup = { value: a, blockColors: blockColors.firstOperand };
  const groups =
    op === '+'
      ? [firstGroup, { value: b, blockColors: blockColors.secondOperand }]
      : [{ ...firstGroup, subtractedValue: b }];
  return <BlockGroups groups={groups} width={width} height={height} />;
}
