import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { useServices } from "../hooks/useServices";
import { destinationRequested } from "../store/destination/slice";
import { parseDeepLink } from "./deepLinks";

/** Turns each link that opens the app into a pending destination. */
export const useDeepLinks = (isStarted) => {
    const dispatch = useDispatch();
    const { links } = useServices();

    useEffect(() => {
        if (!isStarted) {
            return undefined;
        }
        const handleUrl = (url) => {
            const destination = parseDeepLink(url);
            if (destination) {
                dispatch(destinationRequested(destination));
            }
        };
        links.getInitialUrl().then(handleUrl);
        return links.subscribe(handleUrl);
    }, [dispatch, links, isStarted]);
};
