import Svg, { Circle, Path } from "react-native-svg";
import { colours } from "../../styles/tokens";

/** Stringline's mark: a taut line between two pegs, under a house frame. */
export default function HouseIllustration({ width = 180 }) {
  return (
    <Svg
      width={width}
      height={(width * 144) / 180}
      viewBox="0 0 180 144"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <Circle cx={90} cy={72} r={70} fill={colours.illustration} />
      <Path d="M42 118V66l48-36 48 36v52Z" fill={colours.surface} />
      <Path
        d="M66 48v70M90 30v88M114 48v70M42 66h96M42 92h96"
        stroke={colours.illustrationLine}
        strokeWidth={2.5}
      />
      <Path d="M42 118V66l48-36 48 36v52" stroke={colours.banner} strokeWidth={3.5} />
      <Path d="M4 118h172M10 108v20M170 108v20" stroke={colours.primary} strokeWidth={3.5} />
      <Circle cx={140} cy={44} r={18} fill={colours.pass} />
      <Path d="m131 44 6 7 12-13" stroke={colours.inverseText} strokeWidth={3.5} />
    </Svg>
  );
}
