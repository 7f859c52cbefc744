import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

// Every sky and hill is dark enough for white text.
const PALETTES = [
  { sky: "#B8432F", sun: "#E88A4A", hills: ["#93302F", "#6C2230", "#471829"] },
  { sky: "#1F6A86", sun: "#4FA3AE", hills: ["#18546F", "#123F58", "#0C2B40"] },
  { sky: "#5B4AA8", sun: "#9A77CB", hills: ["#48398C", "#362A6E", "#241C4E"] },
  { sky: "#2B7259", sun: "#74A866", hills: ["#205B4A", "#17453B", "#0F302B"] },
  { sky: "#A3356B", sun: "#DC6C7F", hills: ["#82285C", "#611D4B", "#411437"] },
  { sky: "#2D59B0", sun: "#6D93D8", hills: ["#234692", "#1A3472", "#122350"] },
  { sky: "#9A5B14", sun: "#D1943A", hills: ["#7D4514", "#5F3213", "#412110"] },
] as const;

const WIDTH = 400;
const HEIGHT = 140;
const PEAKS = 5;

/** Numbers from 0 to 1 that are always the same for one text. */
function dice(text: string): () => number {
  let state = [...text].reduce((hash, letter) => Math.imul(hash, 31) + (letter.codePointAt(0) ?? 0), 7);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

function ridge(roll: () => number, depth: number): string {
  const step = WIDTH / PEAKS;
  const heights = Array.from({ length: PEAKS + 1 }, () =>
    Math.round(HEIGHT * (0.42 + depth * 0.19 + roll() * 0.24)),
  );
  const slopes = heights.slice(1).map((y, index) => {
    const middle = (index + 0.5) * step;
    return `C${middle} ${heights[index]} ${middle} ${y} ${(index + 1) * step} ${y}`;
  });
  return `M0 ${HEIGHT}V${heights[0]}${slopes.join("")}V${HEIGHT}Z`;
}

/** A flat travel poster for a trip without a photo. */
export const Poster = memo(function Poster({ name }: { name: string }) {
  const roll = dice(name);
  const { sky, sun, hills } = PALETTES[Math.floor(roll() * PALETTES.length)] ?? PALETTES[0];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: sky }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMax slice">
        <Circle cx={WIDTH * (0.55 + roll() * 0.15)} cy={HEIGHT * 0.5} r={32} fill={sun} opacity={0.7} />
        {hills.map((fill, depth) => (
          <Path key={fill} d={ridge(roll, depth)} fill={fill} />
        ))}
      </Svg>
    </View>
  );
});
