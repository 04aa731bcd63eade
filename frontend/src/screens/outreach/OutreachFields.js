import { getMaxLength } from "../../api/fieldRules";
import { ChipGroup, FormTextField, OptionTiles } from "../../components";
import { DO_NOT_CONTACT_OPTIONS } from "../../utils/contactRestrictions";
import { OUTREACH_METHOD_OPTIONS, OUTREACH_RESULT_OPTIONS } from "../../utils/outreach";
import { SUPPORT_LEVEL_OPTIONS } from "../../utils/voters";
import ChoiceField from "./ChoiceField";
import FollowUpChips from "./FollowUpChips";

const OutreachFields = ({ control }) => (
    <>
        <ChoiceField
            control={control}
            name="method"
            label="How did you reach out?"
            rules={{ required: "Choose how you reached out." }}
            component={OptionTiles}
            options={OUTREACH_METHOD_OPTIONS}
        />
        <ChoiceField
            control={control}
            name="result"
            label="What happened?"
            rules={{ required: "Choose what happened." }}
            component={ChipGroup}
            options={OUTREACH_RESULT_OPTIONS}
        />
        <ChoiceField
            control={control}
            name="supportLevel"
            label="Where do they stand?"
            nullLabel="Unknown"
            component={OptionTiles}
            options={SUPPORT_LEVEL_OPTIONS}
        />
        <FormTextField
            control={control}
            name="note"
            label="Note"
            maxLength={getMaxLength("OutreachRequest.note")}
            hasCounter
            multiline
        />
        <ChoiceField
            control={control}
            name="followUpDate"
            label="Follow up"
            nullLabel="Not needed"
            component={FollowUpChips}
        />
        <ChoiceField
            control={control}
            name="doNotContactReason"
            label="Do not contact again"
            nullLabel="OK to contact"
            component={ChipGroup}
            options={DO_NOT_CONTACT_OPTIONS}
        />
    </>
);

export default OutreachFields;
