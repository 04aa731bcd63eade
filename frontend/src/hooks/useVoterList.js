import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { useSelector } from "react-redux";
import { voterPagesEndpoint } from "../api/voterPages";
import { selectIsOnline } from "../store/device/slice";
import { selectQueuedEntriesByVoterId } from "../store/outreachQueue/selectors";
import { selectSavedVoters } from "../store/workingSet/selectors";
import { applyQueuedEntries } from "../utils/outreach";
import { filterSavedVoters } from "../utils/savedVoterFilter";
import { buildSearchIndex } from "../utils/voterSearch";
import { useCampaign } from "./useCampaign";
import { usePagedQuery } from "./usePagedQuery";

// On a weak signal, the saved voters appear after this delay instead of after the request timeout.
export const SLOW_RESPONSE_MS = 1500;
export const MAX_RESPONSE_AGE_MS = 30_000;

/** A volunteer receives no live event about other users' claims, so an old list is refetched. */
const useRefetchOnReturn = (refetch, fulfilledTimeStamp) => {
    const navigation = useNavigation();

    useEffect(
        () =>
            navigation.addListener("focus", () => {
                if (Date.now() - fulfilledTimeStamp > MAX_RESPONSE_AGE_MS) {
                    refetch();
                }
            }),
        [navigation, refetch, fulfilledTimeStamp],
    );
};

/** Returns whether `isPending` has been true for SLOW_RESPONSE_MS. */
const useIsOverdue = (isPending) => {
    const [hasTimerFired, setHasTimerFired] = useState(false);

    useEffect(() => {
        if (isPending) {
            const timerId = setTimeout(() => setHasTimerFired(true), SLOW_RESPONSE_MS);
            return () => {
                clearTimeout(timerId);
                setHasTimerFired(false);
            };
        }
    }, [isPending]);

    return isPending && hasTimerFired;
};

/** Returns the matching saved voters as one page, or undefined if disabled or if none is saved. */
const useSavedVoterPage = (voterFilter, isEnabled) => {
    const { campaign, election, user } = useCampaign();
    const voters = useSelector((state) =>
        isEnabled ? selectSavedVoters(state, election.id) : null,
    );
    const searchIndex = useMemo(() => buildSearchIndex(voters ?? []), [voters]);

    return useMemo(() => {
        if (searchIndex.length === 0) {
            return undefined;
        }
        const items = filterSavedVoters(searchIndex, voterFilter, { ...campaign, userId: user.id });
        return { items, totalCount: items.length };
    }, [searchIndex, voterFilter, campaign, user.id]);
};

/**
 * Returns the paged query of the selected election's voters that match `voterFilter`. While the
 * server does not answer, `isSaved` is true and the items are the matching saved voters.
 * `isCurrent` is false while `data` can still belong to the previous filter.
 */
export const useVoterList = (voterFilter) => {
    const { election } = useCampaign();
    const isOnline = useSelector(selectIsOnline);
    const entriesByVoterId = useSelector(selectQueuedEntriesByVoterId);

    const queryArg = { electionId: election.id, ...voterFilter };
    const query = usePagedQuery(voterPagesEndpoint, queryArg, { keepsPreviousData: true });
    const { currentData, fulfilledTimeStamp } = voterPagesEndpoint.useInfiniteQueryState(queryArg);
    useRefetchOnReturn(query.refetch, fulfilledTimeStamp);

    const hasResponse = Boolean(currentData);
    const isResponseOverdue = useIsOverdue(!hasResponse);
    const savedPage = useSavedVoterPage(voterFilter, !isOnline || isResponseOverdue);

    const serverPage = useMemo(() => {
        const applyEntries = (voter) => applyQueuedEntries(voter, entriesByVoterId[voter.id]);
        return query.data && { ...query.data, items: query.data.items.map(applyEntries) };
    }, [query.data, entriesByVoterId]);

    return {
        ...query,
        data: savedPage ?? serverPage,
        isSaved: Boolean(savedPage),
        isCurrent: hasResponse,
    };
};
