import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { Text } from "@/components/common/Text";
import type { Tone } from "@/theme/tones";
import { useColors } from "@/theme/useColors";

const SIZE = 116;
const CENTRE = SIZE / 2;
const RADIUS = 49;
const STROKE = 10;
const AROUND = 2 * Math.PI * RADIUS;

interface ScoreRingProps {
  percent: number;
  passPercent: number;
  /** How far grading can still take it, drawn paler. */
  possiblePercent?: number;
  tone: Tone;
}

export function ScoreRing({ percent, passPercent, possiblePercent = 0, tone }: ScoreRingProps): ReactElement {
  const colors = useColors();
  const circle = { cx: CENTRE, cy: CENTRE, r: RADIUS, fill: "none", strokeWidth: STROKE };
  const turned = (degrees: number): string => `rotate(${degrees} ${CENTRE} ${CENTRE})`;
  const arc = (upTo: number, opacity: number): ReactElement | false =>
    upTo > 0 && (
      <Circle
        {...circle}
        stroke={colors[tone]}
        strokeOpacity={opacity}
        strokeLinecap="round"
        strokeDasharray={[(AROUND * upTo) / 100, AROUND]}
        transform={turned(-90)}
      />
    );

  return (
    <View
      accessible
      role="img"
      aria-label={`${percent}%. The pass mark is ${passPercent}%.`}
      className="items-center justify-center"
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...circle} stroke={colors.border} />
        {arc(possiblePercent, 0.3)}
        {arc(percent, 1)}
        <Line
          x1={CENTRE}
          x2={CENTRE}
          y1={1}
          y2={17}
          stroke={colors.ink}
          strokeWidth={2}
          strokeLinecap="round"
          transform={turned(passPercent * 3.6)}
        />
      </Svg>
      <Text variant="hero" maxFontSizeMultiplier={1.2} className="absolute">
        {percent}%
      </Text>
    </View>
  );
}
