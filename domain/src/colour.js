const WHITE = "#FFFFFF";
const BLACK = "#000000";
const MIN_TEXT_CONTRAST = 4.5;

function parseChannels(hexColour) {
  return [1, 3, 5].map((index) => parseInt(hexColour.slice(index, index + 2), 16));
}

function getRelativeLuminance(hexColour) {
  const [red, green, blue] = parseChannels(hexColour).map((channel) => {
    const fraction = channel / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColour, secondColour) {
  const luminances = [getRelativeLuminance(firstColour), getRelativeLuminance(secondColour)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

export function getReadableTextColour(backgroundColour) {
  return getContrastRatio(backgroundColour, WHITE) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
}

/** Darkens `hexColour` until it is readable as text on white. */
export function darkenForText(hexColour) {
  let colour = hexColour;
  while (getContrastRatio(colour, WHITE) < MIN_TEXT_CONTRAST) {
    colour = `#${parseChannels(colour)
      .map((channel) =>
        Math.floor(channel * 0.92)
          .toString(16)
          .padStart(2, "0"),
      )
      .join("")}`;
  }
  return colour;
}
