import { sumBy } from '@topoff/core/numbers';
import { FOOD_GROUPS, type FoodGroup } from '@topoff/core/nutrients';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, tint, type ColorName } from '../../theme/tokens';
import { flow } from '../flexStyles';
import { Icon } from '../icons/Icon';
import { GROUP_LOOKS } from './foodGroups';

interface Place {
  group: FoodGroup;
  /** From 0 to 1. */
  share: number;
}

const BOX = { width: 150, height: 148 };
const PLATE = { x: 65, y: 83, rim: 64, well: 55, face: 18 };
const GLASS = { x: 130, y: 20, rim: 19, well: 15 };
const ICON = { size: 20, fromCenter: 26 };

/** The corner of the plate that each group has. Dairy has the glass. */
const CORNERS = {
  fruit: [-1, -1],
  grains: [1, -1],
  vegetables: [-1, 1],
  protein: [1, 1],
} as const;

/** The part of a group's place that a share of its food covers, growing from the middle. */
function helpingPath(group: FoodGroup, share: number): string {
  if (group === 'dairy') {
    const r = GLASS.well * Math.sqrt(share);
    return `M${GLASS.x - r} ${GLASS.y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
  }
  const [dx, dy] = CORNERS[group];
  const r = PLATE.face + (PLATE.well - PLATE.face) * share;
  return `M${PLATE.x} ${PLATE.y}h${dx * r}a${r} ${r} 0 0 ${Number(dx === dy)} ${-dx * r} ${dy * r}Z`;
}

function iconPlace(group: FoodGroup) {
  const [dx, dy] = group === 'dairy' ? [0, 0] : CORNERS[group];
  const { x, y } = group === 'dairy' ? GLASS : PLATE;
  return {
    left: x + dx * ICON.fromCenter - ICON.size / 2,
    top: y + dy * ICON.fromCenter - ICON.size / 2,
  };
}

const Crockery = memo(function () {
  return (
    <>
      <G fill={colors.raised} stroke={colors.borderStrong} strokeWidth={2}>
        <Circle cx={PLATE.x} cy={PLATE.y} r={PLATE.rim} />
        <Circle cx={GLASS.x} cy={GLASS.y} r={GLASS.rim} />
      </G>
      {FOOD_GROUPS.map(group => (
        <Path key={group} d={helpingPath(group, 1)} fill={tint(GROUP_LOOKS[group].color, 0.18)} />
      ))}
    </>
  );
});

const Helping = memo(function ({ group, share }: Place) {
  const fill = tint(GROUP_LOOKS[group].color, share === 1 ? 1 : 0.6);
  return <Path d={helpingPath(group, share)} fill={fill} />;
});

const DividersAndHead = memo(function () {
  const { x, y, well, face } = PLATE;
  return (
    <G stroke={colors.raised} strokeWidth={4}>
      <Path d={`M${x - well} ${y}h${2 * well}M${x} ${y - well}v${2 * well}`} />
      <Circle cx={x} cy={y} r={face} fill={colors.text} />
    </G>
  );
});

const PlaceIcon = memo(function ({ group, ink }: { group: FoodGroup; ink: ColorName }) {
  return (
    <View style={[styles.icon, iconPlace(group)]}>
      <Icon icon={GROUP_LOOKS[group].icon} color={ink} size={ICON.size} />
    </View>
  );
});

function inkOn({ group, share }: Place): ColorName {
  if (share === 0) return GROUP_LOOKS[group].color;
  return share === 1 ? 'onMint' : 'text';
}

/** A plate that fills as food is logged. Its face always smiles, and wider the fuller it is. */
export function PlatePicture({ places }: { places: readonly Place[] }) {
  const { x, y } = PLATE;
  const fullness = sumBy(places, place => place.share) / places.length;
  const smile = 4 + 4 * fullness;
  return (
    <View aria-hidden style={styles.box}>
      <Svg {...BOX} style={flow.apart}>
        <Crockery />
        {places.map(place => (
          <Helping key={place.group} {...place} />
        ))}
        <DividersAndHead />
        <Path
          d={`M${x - 5} ${y - 6}v2M${x + 5} ${y - 6}v2M${x - smile} ${y + 3}q${smile} ${1.4 * smile} ${2 * smile} 0`}
          fill="none"
          stroke={colors.onMint}
          strokeWidth={2.4}
          strokeLinecap="round"
        />
      </Svg>
      {places.map(place => (
        <PlaceIcon key={place.group} group={place.group} ink={inkOn(place)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ box: BOX, icon: { position: 'absolute' } });
