import { IconCircle, ListRow, RowGroup } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { formatLongDate } from "../../utils/dates";
import { joinDetails } from "../../utils/text";
import { formatAddress, formatLocality, formatPhone } from "../../utils/voters";

const renderField = (icon, title, subtitle) => (
    <ListRow
        title={title}
        subtitle={subtitle}
        leading={<IconCircle icon={icon} tone="neutral" />}
    />
);

/** The card with the voter's phone, address, ID and the user's own follow-up. */
const VoterFields = ({ voter }) => {
    const { campaign } = useCampaign();
    const phone = formatPhone(voter.phoneE164, campaign.regionCode);
    const area = joinDetails([
        formatLocality(voter),
        voter.precinct && `Precinct ${voter.precinct}`,
    ]);

    return (
        <RowGroup>
            {renderField("phone-outline", phone || "No phone number", phone && "Phone")}
            {renderField("map-marker-outline", formatAddress(voter) || "No address", area)}
            {voter.externalId
                ? renderField("card-account-details-outline", voter.externalId, "Voter ID")
                : null}
            {voter.followUpDate
                ? renderField(
                      "calendar-clock-outline",
                      formatLongDate(voter.followUpDate),
                      "Your follow-up",
                  )
                : null}
        </RowGroup>
    );
};

export default VoterFields;
