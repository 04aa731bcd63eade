import SecondaryText from "./SecondaryText";

/** The muted label above a group of controls. */
const FieldLabel = (props) => <SecondaryText variant="labelLarge" {...props} />;

export default FieldLabel;
