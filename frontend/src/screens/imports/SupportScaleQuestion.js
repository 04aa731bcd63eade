import { Text } from "react-native-paper";
import { FieldError, OptionTiles, SurfaceCard } from "../../components";

const QUESTION = "Which number means strong support in this file?";
const SCALE_OPTIONS = [
    { value: true, headline: "1", label: "is strong support" },
    { value: false, headline: "5", label: "is strong support" },
];

/** Asks for `isReversed`, which has no default because other tools count in both directions. */
const SupportScaleQuestion = ({ isReversed, errorMessage, onChange }) => (
    <SurfaceCard>
        <Text variant="titleMedium">{QUESTION}</Text>
        <OptionTiles
            label={QUESTION}
            options={SCALE_OPTIONS}
            value={isReversed}
            onChange={onChange}
        />
        <FieldError message={errorMessage} />
    </SurfaceCard>
);

export default SupportScaleQuestion;
