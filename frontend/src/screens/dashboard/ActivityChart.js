import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-chart-kit/v2";
import { useTheme } from "react-native-paper";
import { SectionHeader, SurfaceCard } from "../../components";
import { formatWeekday } from "../../utils/dates";
import { formatCount, formatQuantity } from "../../utils/text";

const CHART_HEIGHT = 160;
// A smaller maximum gives fractional ticks.
const MIN_AXIS_MAXIMUM = 4;
const AXIS_HEADROOM_FACTOR = 1.2;

const ActivityChart = ({ days }) => {
    const navigation = useNavigation();
    const { colors, fonts } = useTheme();
    const [width, setWidth] = useState(0);

    const points = days.map(({ day, outreachCount }) => ({
        weekday: formatWeekday(day),
        outreachCount,
    }));
    const counts = days.map((day) => day.outreachCount);
    const totalCount = counts.reduce((sum, count) => sum + count, 0);
    if (totalCount === 0) {
        return null;
    }

    return (
        <SurfaceCard>
            <SectionHeader
                title="Last 7 days"
                actionLabel={formatQuantity(totalCount, "attempt")}
                onPressAction={() =>
                    navigation.navigate("TeamActivity", {
                        title: "Last 7 days",
                        since: days[0].day,
                    })
                }
            />
            <View
                testID="activity-chart"
                style={styles.chart}
                onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            >
                {width > 0 && (
                    <LineChart
                        data={points}
                        xKey="weekday"
                        yKey="outreachCount"
                        width={width}
                        height={CHART_HEIGHT}
                        yDomain={{
                            min: 0,
                            max: Math.max(MIN_AXIS_MAXIMUM, ...counts) * AXIS_HEADROOM_FACTOR,
                            nice: true,
                        }}
                        formatYLabel={formatCount}
                        area
                        showDots
                        showHorizontalGridLines
                        accessibilityLabel={points
                            .map(({ weekday, outreachCount }) => `${weekday} ${outreachCount}`)
                            .join(", ")}
                        theme={{
                            background: colors.surface,
                            plotBackground: colors.surface,
                            grid: colors.outlineVariant,
                            axis: colors.outlineVariant,
                            text: colors.onSurfaceVariant,
                            mutedText: colors.onSurfaceVariant,
                            series: [colors.primary],
                            typography: {
                                fontFamily: fonts.bodySmall.fontFamily,
                                axisLabelSize: fonts.labelSmall.fontSize,
                            },
                        }}
                    />
                )}
            </View>
        </SurfaceCard>
    );
};

const styles = StyleSheet.create({
    chart: { height: CHART_HEIGHT },
});

export default ActivityChart;
