import { EmptyState } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { countMatches } from "../../utils/matches";

const EMPTY_LIST_TEXTS = {
    suggested: {
        icon: "check-all",
        tone: "success",
        title: "All caught up",
        message: "You've reviewed every match.",
    },
    confirmed: {
        icon: "account-check-outline",
        title: "Nobody confirmed yet",
        message: "Confirm a match to claim that voter and keep them here.",
    },
    dismissed: {
        icon: "account-off-outline",
        tone: "neutral",
        title: "Nothing dismissed",
        message: "Matches you dismiss wait here, in case you change your mind.",
    },
};

const getNextStep = (summary) => {
    if (summary.suggestedCount > 0) {
        return { label: "Review matches", status: "suggested" };
    }
    return summary.confirmedCount > 0
        ? { label: "See who you confirmed", status: "confirmed" }
        : null;
};

const explainMissingMatches = ({ hasVoters, hasPhoneNumbers }, isManager) => {
    if (!hasVoters) {
        return {
            icon: "account-search-outline",
            title: "No voters yet",
            message: isManager
                ? "Import the voter list, then sync again."
                : "Sync again once your manager has imported the voter list.",
        };
    }
    if (!hasPhoneNumbers) {
        return {
            icon: "phone-off-outline",
            tone: "warning",
            title: "The voter list has no phone numbers",
            message: isManager
                ? "Contacts are matched by number. Import a list that has a phone column."
                : "Contacts are matched by number. Ask your manager for a list that has them.",
        };
    }
    return {
        icon: "account-search-outline",
        tone: "secondary",
        title: "No matches found",
        message: "None of your contacts' numbers belong to a voter who is left to reach.",
    };
};

/** Explains why the list of `status` is empty, and offers the next step. */
const NoMatchesState = ({ status, summary, onSelectStatus, onSync }) => {
    const { election, isManager } = useCampaign();

    if (countMatches(summary) > 0) {
        const nextStep = getNextStep(summary);
        return (
            <EmptyState
                {...EMPTY_LIST_TEXTS[status]}
                actionLabel={nextStep?.status === status ? undefined : nextStep?.label}
                onPressAction={() => onSelectStatus(nextStep.status)}
            />
        );
    }
    if (election.status === "closed") {
        return (
            <EmptyState
                icon="account-heart-outline"
                tone="neutral"
                title="No matches in this election"
                message="You can sync contacts in an active or upcoming election."
            />
        );
    }
    return (
        <EmptyState
            {...explainMissingMatches(summary, isManager)}
            actionLabel="Sync again"
            actionIcon="sync"
            onPressAction={onSync}
        />
    );
};

export default NoMatchesState;
