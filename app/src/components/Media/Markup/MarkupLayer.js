import { StyleSheet } from "react-native";
import Svg, { Ellipse, G, Path, Text } from "react-native-svg";
import { colours } from "../../../styles/tokens";
import { createArrowPath, createSmoothPath, getBounds } from "../../../utils/Drawing/paths";

// Sizes are fractions of the image's longest edge, so markup looks the same at any resolution.
const STROKE_FRACTION = 0.009;
const ARROWHEAD_FRACTION = 0.05;
const FONT_FRACTION = 0.045;
/** An upper estimate of a bold character's width, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.58;

/** Shrinks and shifts the text so that all of it stays on the image. */
function TextShape({
  shape: {
    text,
    colour,
    points: [[x, y]],
  },
  imageSize,
  longestEdge,
}) {
  const fontSize = Math.min(
    longestEdge * FONT_FRACTION,
    imageSize.width / (text.length * CHARACTER_WIDTH),
  );
  const halfWidth = (text.length * CHARACTER_WIDTH * fontSize) / 2;
  const layout = {
    x: Math.min(Math.max(x, halfWidth), imageSize.width - halfWidth),
    y: Math.max(y, fontSize),
    fontSize,
    fontWeight: "bold",
    fontFamily: "sans-serif",
    textAnchor: "middle",
  };
  return (
    <G>
      <Text
        {...layout}
        stroke={colours.viewerBackground}
        strokeWidth={fontSize / 6}
        strokeLinejoin="round"
      >
        {text}
      </Text>
      <Text {...layout} fill={colour}>
        {text}
      </Text>
    </G>
  );
}

function Shape({ shape, imageSize }) {
  const { type, colour, points } = shape;
  const longestEdge = Math.max(imageSize.width, imageSize.height);
  const stroke = {
    stroke: colour,
    strokeWidth: longestEdge * STROKE_FRACTION,
    strokeLinecap: "round",
    strokeLinejoin: "round",
    fill: "none",
  };
  if (type === "text")
    return (
      <TextShape shape={{ text: "", ...shape }} imageSize={imageSize} longestEdge={longestEdge} />
    );
  if (type === "freehand") return <Path d={createSmoothPath(points)} {...stroke} />;
  if (type === "arrow")
    return (
      <Path
        d={createArrowPath(points[0], points.at(-1), longestEdge * ARROWHEAD_FRACTION)}
        {...stroke}
      />
    );
  const { x, y, width, height } = getBounds(points);
  return (
    <Ellipse cx={x + width / 2} cy={y + height / 2} rx={width / 2} ry={height / 2} {...stroke} />
  );
}

/** Draws `shapes`, which are in the pixels of an image of `imageSize`, over a view of `size`. */
export default function MarkupLayer({ shapes, imageSize, size }) {
  return (
    <Svg {...size} viewBox={`0 0 ${imageSize.width} ${imageSize.height}`} style={styles.layer}>
      {shapes.map((shape, index) => (
        <Shape key={index} shape={shape} imageSize={imageSize} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", pointerEvents: "none" },
});
