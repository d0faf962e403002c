import type {Branch} from '@boxing-club/contract/subjects/branches';
import Location from 'iconsax-react-native/dist/esm/Location';
import {useState, type ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {ClubText} from '../../components/ClubText';
import {Glyph} from '../../components/Glyph';
import {usePalette} from '../../hooks/palette';

const PIN = {width: 112, height: 56};
const MARGIN = 12;
const GRID_STEP = 32;

interface Size {
  width: number;
  height: number;
}

/** Each pin's top left corner, north up, with one scale for both directions. */
function placePins(
  branches: Branch[],
  {width, height}: Size,
): {left: number; top: number}[] {
  const squeeze = Math.cos(((branches[0]?.lat ?? 0) * Math.PI) / 180);
  const xs = branches.map(({lng}) => lng * squeeze);
  const ys = branches.map(({lat}) => -lat);
  const span = (all: number[]): number =>
    Math.max(...all) - Math.min(...all) || 1e-9;
  const middle = (all: number[]): number =>
    (Math.max(...all) + Math.min(...all)) / 2;
  const room = {x: width - PIN.width, y: height - PIN.height};
  const scale = Math.min(
    (room.x - MARGIN) / span(xs),
    (room.y - 2 * MARGIN) / span(ys),
  );
  return branches.map(({lat, lng}) => ({
    left: room.x / 2 + (lng * squeeze - middle(xs)) * scale,
    top: room.y / 2 + (-lat - middle(ys)) * scale,
  }));
}

function gridPath({width, height}: Size): string {
  const lines = (length: number, draw: (at: number) => string): string =>
    Array.from({length: Math.floor(length / GRID_STEP)}, (_, index) =>
      draw((index + 1) * GRID_STEP),
    ).join('');
  return (
    lines(width, x => `M${x} 0V${height}`) +
    lines(height, y => `M0 ${y}H${width}`)
  );
}

interface Props {
  branches: Branch[];
  onPress?: (branchId: string) => void;
}

/** The gyms by their coordinates on a plain canvas, for a club with no Maps key. */
export function DrawnPins({branches, onPress}: Props): ReactNode {
  const {line} = usePalette();
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  const places = placePins(branches, size);
  return (
    <View
      className="flex-1"
      onLayout={event => setSize(event.nativeEvent.layout)}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size.width} height={size.height}>
          <Path d={gridPath(size)} stroke={line} strokeOpacity={0.5} />
        </Svg>
      </View>
      {size.width > 0 &&
        branches.map(({id, name}, index) => (
          <View
            key={id}
            pointerEvents="box-none"
            className="absolute items-center"
            style={[PIN, places[index]]}>
            <Pressable
              role="button"
              disabled={!onPress}
              onPress={() => onPress?.(id)}
              className="min-w-11 max-w-full items-center active:opacity-70">
              <Glyph icon={Location} color="violet" size={32} filled />
              <ClubText
                kind="tab"
                numberOfLines={1}
                className="overflow-hidden rounded-full bg-panel px-2">
                {name}
              </ClubText>
            </Pressable>
          </View>
        ))}
    </View>
  );
}
