import { useState } from "react";
import { shareExportFile } from "../../api/fileTransfers";
import { voterPagesEndpoint } from "../../api/voterPages";
import {
    ActionButton,
    CheckRow,
    IconCircle,
    NoticeBanner,
    RowGroup,
    Screen,
    SectionHeader,
} from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useFileTransfer } from "../../hooks/useFileTransfer";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { formatFileSize } from "../../utils/importFiles";
import { findOption } from "../../utils/options";
import { formatQuantity } from "../../utils/text";
import { describeVoterFilter, isVoterFilterEmpty } from "../../utils/voterFilter";
import TransferNotice from "./TransferNotice";

const ALL_VOTERS_OPTION = {
    value: "voters",
    icon: "account-group-outline",
    label: "All voters",
    description: "Contact details, support, claims and who voted",
    url: "/voters/export",
    voterFilter: {},
};
const OUTREACH_OPTION = {
    value: "outreach",
    icon: "history",
    label: "Outreach log",
    description: "Every call, text and door, with results and notes",
    url: "/outreach/export",
};

const createFilterOption = (voterFilter) => ({
    ...ALL_VOTERS_OPTION,
    value: "filtered voters",
    icon: "filter-outline",
    label: "Voters in this list",
    description: describeVoterFilter(voterFilter),
    voterFilter,
});

/** Chooses an export of the selected election and hands it to the share sheet. */
const ExportForm = ({ header, voterFilter }) => {
    const { election, today } = useCampaign();
    const filterOptions = isVoterFilterEmpty(voterFilter) ? [] : [createFilterOption(voterFilter)];
    const options = [...filterOptions, ALL_VOTERS_OPTION, OUTREACH_OPTION];
    const [selectedValue, setSelectedValue] = useState(options[0].value);
    const selectedOption = findOption(options, selectedValue);
    const params = { electionId: election.id, ...selectedOption.voterFilter };
    const download = useFileTransfer(shareExportFile);
    const voterQuery = usePagedQuery(voterPagesEndpoint, params, {
        skip: !selectedOption.voterFilter,
    });
    const voterCount = voterQuery.data?.totalCount;

    const startDownload = () => {
        const fileName = `${election.name} ${selectedValue} ${today}.csv`;
        download.startTransfer({ url: selectedOption.url, params, fileName });
    };

    const footer = download.isRunning ? (
        <>
            <ActionButton variant="outlined" onPress={download.resetTransfer}>
                Cancel
            </ActionButton>
            <ActionButton isLoading>Downloading, {formatFileSize(download.byteCount)}</ActionButton>
        </>
    ) : (
        <>
            <TransferNotice
                error={download.error}
                offlineMessage="Connect to export"
                onPressAction={startDownload}
            />
            <ActionButton icon="export-variant" disabled={voterCount === 0} onPress={startDownload}>
                {voterCount === undefined
                    ? "Export"
                    : `Export ${formatQuantity(voterCount, "voter")}`}
            </ActionButton>
        </>
    );

    return (
        <Screen header={header} footer={footer}>
            <SectionHeader title="What to export" />
            <RowGroup role="radiogroup" aria-label="What to export">
                {options.map(({ value, icon, label, description }) => (
                    <CheckRow
                        key={value}
                        role="radio"
                        title={label}
                        subtitle={description}
                        leading={<IconCircle icon={icon} />}
                        isChecked={value === selectedValue}
                        disabled={download.isRunning}
                        onToggle={() => setSelectedValue(value)}
                    />
                ))}
            </RowGroup>
            <NoticeBanner
                tone="neutral"
                icon="shield-lock-outline"
                message="You get a CSV file for Excel or Google Sheets. It holds personal data, so share it with care. Volunteers' contact matches are never included."
            />
        </Screen>
    );
};

export default ExportForm;
