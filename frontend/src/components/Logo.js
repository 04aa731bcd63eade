import { View } from "react-native";
import { Path, Rect, Svg } from "react-native-svg";
import { brandColors } from "../theme";

/** The decorative Kinvass mark, with the paths of assets/logo.svg. */
const Logo = ({ size = 80 }) => (
    <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 96 96">
            <Rect width={96} height={96} rx={24} fill={brandColors.indigo} />
            <Path
                d="M32 22h32a12 12 0 0 1 12 12v20a12 12 0 0 1-12 12H46L32 78V66a12 12 0 0 1-12-12V34a12 12 0 0 1 12-12z"
                fill={brandColors.white}
            />
            <Path
                d="M36 44l9 9 16-18"
                fill="none"
                stroke={brandColors.pink}
                strokeWidth={7}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    </View>
);

export default Logo;
