import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { GradientColors } from '../../config/bandThemes';
import { colors, EDGE_HEIGHT, shadows } from '../../config/theme';
import { useNativeViews } from '../../services/nativeViewsContext';

interface RaisedSurfaceProps {
  /** The outer size, including the edge. */
  width: number;
  height: number;
  radius: number;
  fill?: string | GradientColors;
  edgeColor?: string;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A face above a solid bottom edge. Its content is centered unless `contentStyle` says otherwise. */
export function RaisedSurface({
  width,
  height,
  radius,
  fill = colors.card,
  edgeColor = colors.cardEdge,
  contentStyle,
  children,
}: RaisedSurfaceProps): ReactElement {
  const { Gradient } = useNativeViews();
  const isSolid = typeof fill === 'string';
  const faceStyle = { borderRadius: radius, backgroundColor: isSolid ? fill : fill[1] };
  return (
    <View
      style={[styles.edge, { width, height, borderRadius: radius, backgroundColor: edgeColor }]}
    >
      <View style={[styles.face, faceStyle, contentStyle]}>
        {!isSolid && (
          <View style={[StyleSheet.absoluteFill, styles.clip, { borderRadius: radius }]}>
            <Gradient colors={fill} style={StyleSheet.absoluteFill} />
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { paddingBottom: EDGE_HEIGHT, boxShadow: shadows.raised },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  clip: { overflow: 'hidden' },
});
