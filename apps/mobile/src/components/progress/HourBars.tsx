import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { formatNumber } from "@/format/quantities";
import { useColors } from "@/theme/useColors";

export interface HourBar {
  label: string;
  hours: number;
}

const AXIS_WIDTH = 32;
const SECTIONS = 2;

export default function HourBars({ bars }: { bars: readonly HourBar[] }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const slot = (width - AXIS_WIDTH) / bars.length;
  const caption = { color: colors.muted, fontSize: 11 };

  return (
    <View
      testID="hour-bars"
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          data={bars.map(({ label, hours }) => ({ label, value: hours }))}
          height={130}
          maxValue={Math.max(1, ...bars.map(({ hours }) => Math.ceil(hours)))}
          noOfSections={SECTIONS}
          showFractionalValues
          formatYLabel={(hours) => formatNumber(Number(hours))}
          width={width - AXIS_WIDTH}
          yAxisLabelWidth={AXIS_WIDTH}
          barWidth={slot * 0.6}
          spacing={slot * 0.4}
          initialSpacing={slot * 0.2}
          endSpacing={0}
          barBorderTopLeftRadius={4}
          barBorderTopRightRadius={4}
          frontColor={colors.primary}
          rulesColor={colors.border}
          xAxisColor={colors.border}
          yAxisThickness={0}
          xAxisLabelTextStyle={caption}
          yAxisTextStyle={caption}
          disableScroll
          disablePress
        />
      )}
    </View>
  );
}
