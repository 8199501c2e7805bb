import { IconButton, palette, Pressable, Text } from '@pet-social/kit';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { PetAvatar } from '@/components/pets/pet-avatar';
import { fitTree } from './fit-tree';
import type { Tree } from './hidden-relatives';
import { kinshipOf } from './kinship';
import { NODES, type Size, type TreeLayout } from './tree-layout';
import { usePanZoom } from './use-pan-zoom';

const ZOOM_STEP = 1.5;
/** Android draws an SVG into one bitmap and crashes on a huge one, so a wide tree's lines are drawn small and enlarged. */
const MAX_DRAWN_SIDE = 1200;

function TreeLines({ width, height, lines }: TreeLayout): ReactElement {
  const scale = Math.max(1, Math.max(width, height) / MAX_DRAWN_SIDE);
  const stroke = { fill: 'none', stroke: palette.outline, strokeWidth: 2 };
  return (
    <View aria-hidden className="absolute" style={{ transformOrigin: 'top left', transform: [{ scale }] }}>
      <Svg width={width / scale} height={height / scale} viewBox={`0 0 ${width} ${height}`}>
        <Path d={lines.solid} {...stroke} />
        <Path d={lines.dashed} {...stroke} strokeDasharray="5 5" />
      </Svg>
    </View>
  );
}

function TreeCanvas({ family, view }: { family: Tree; view: Size }): ReactElement {
  const {
    tree,
    scale,
    focus: { x, y },
  } = fitTree(family, view);
  const { width, height, nodes, direction } = tree;
  const box = NODES[direction];
  const isUpright = direction === 'down';
  const { gesture, style, zoomBy, recentre, wasJustDragged } = usePanZoom({ width, height, x, y, scale }, view);
  const centred = { width, height, marginLeft: -x, marginTop: -y, transformOrigin: `${x}px ${y}px` };
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <GestureDetector gesture={gesture}>
        <View role="group" aria-label="Family tree" collapsable={false} className="flex-1 overflow-hidden">
          <Animated.View style={[{ position: 'absolute', left: '50%', top: '50%' }, centred, style]}>
            <TreeLines {...tree} />
            {nodes.map(({ pet, ...spot }, index) => (
              <Pressable
                key={pet.id}
                role="button"
                aria-label={index === 0 ? pet.name : `${pet.name}, ${kinshipOf(family, pet)}`}
                // Keyboards get the list: focusing a pet that is out of view would scroll the canvas.
                tabIndex={-1}
                disabled={pet.isHidden}
                onPress={() => wasJustDragged() || router.push(`/pet/${pet.id}`)}
                className={clsx(
                  'absolute items-center rounded-inset bg-card active:bg-pressed',
                  isUpright ? 'justify-center gap-1 px-1' : 'flex-row gap-2 px-2',
                  index === 0 ? 'border-2 border-action' : 'border border-hairline',
                )}
                style={{ ...box, left: spot.x - box.width / 2, top: spot.y - box.height / 2 }}
              >
                <View pointerEvents="none">
                  <PetAvatar pet={pet} size={isUpright ? 48 : 36} />
                </View>
                <Text
                  variant="note"
                  tone="bright"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.2}
                  className={clsx('font-semibold', isUpright ? 'text-center' : 'flex-1')}
                >
                  {pet.name}
                </Text>
              </Pressable>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-3 left-gutter flex-row rounded-full border border-hairline bg-raised">
        <IconButton icon="remove" label="Zoom out" repeatable onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <IconButton icon="locate" label="Centre the tree" onPress={recentre} />
        <IconButton icon="add" label="Zoom in" repeatable onPress={() => zoomBy(ZOOM_STEP)} />
      </View>
    </GestureHandlerRootView>
  );
}

export default function FamilyTree({ family }: { family: Tree }): ReactElement {
  const [view, setView] = useState<Size>();
  return (
    <View testID="family-tree" className="flex-1" onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}>
      {view && <TreeCanvas key={family.pets.length} family={family} view={view} />}
    </View>
  );
}
