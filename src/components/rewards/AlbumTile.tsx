import type { ReactElement } from 'react';
import { colors, EDGE_HEIGHT } from '../../config/theme';
import { interfaceImages } from '../../content/interfaceImages';
import { Picture } from '../common/Picture';
import { RaisedSurface } from '../common/RaisedSurface';

interface AlbumTileProps {
  size: number;
}

export function AlbumTile({ size }: AlbumTileProps): ReactElement {
  return (
    <RaisedSurface
      width={size}
      height={size + EDGE_HEIGHT / 2}
      radius={size * 0.32}
      fill={colors.white}
      edgeColor={colors.whiteEdge}
    >
      <Picture assetId={interfaceImages.album} size={size * 0.68} />
    </RaisedSurface>
  );
}
