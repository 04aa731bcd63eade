import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { spacing } from "../theme";
import NoticeBanner from "./NoticeBanner";

/** The end of a paged list: a spinner while the next page loads, or its error with Retry. */
const LoadMoreFooter = ({ isLoading, error, onRetry }) => {
    const { colors } = useTheme();

    if (isLoading) {
        return (
            <ActivityIndicator
                aria-label="Loading more"
                color={colors.primary}
                style={styles.footer}
            />
        );
    }
    if (error) {
        return (
            <NoticeBanner
                tone="error"
                icon="alert-circle-outline"
                message={error.message ?? "Couldn't load more."}
                actionLabel="Retry"
                onPressAction={() => onRetry()}
                style={styles.footer}
            />
        );
    }
    return null;
};

const styles = StyleSheet.create({
    footer: { marginTop: spacing.md },
});

export default LoadMoreFooter;
