import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../theme";
import { FLOATING_ACTION_INSET } from "./FloatingAction";
import ListSegment from "./ListSegment";
import LoadMoreFooter from "./LoadMoreFooter";
import ThemedRefreshControl from "./ThemedRefreshControl";

// FlashList lays out all of its data on each change, so it receives a long array in increments.
const ITEM_COUNT_INCREMENT = 50;

const getItemId = (item) => item.id;

/**
 * A recycling list for a Screen with `isScrollable={false}`. Other props go to FlashList.
 * @param {object} props
 * @param {(item: *, index: number) => React.ReactNode} props.renderItem
 * @param {"rows" | "cards"} [props.variant] One continuous card with dividers, or spaced items.
 * @param {() => void} [props.onEndReached] Not called while `isLoadingMore` or `loadMoreError` is set.
 */
const VirtualList = ({
    items,
    renderItem,
    getItemKey = getItemId,
    variant = "rows",
    header,
    footer,
    emptyState,
    onEndReached,
    isLoadingMore = false,
    loadMoreError,
    onRetryLoadMore = onEndReached,
    isRefreshing = false,
    onRefresh,
    hasFloatingAction = false,
    ...listProps
}) => {
    const [itemLimit, setItemLimit] = useState(ITEM_COUNT_INCREMENT);
    const listedItems = useMemo(() => items.slice(0, itemLimit), [items, itemLimit]);

    const handleEndReached = () => {
        setItemLimit(listedItems.length + ITEM_COUNT_INCREMENT);
        if (listedItems.length === items.length && !isLoadingMore && !loadMoreError) {
            onEndReached?.();
        }
    };

    const renderCell = ({ item, index }) =>
        variant === "rows" ? (
            <ListSegment isFirst={index === 0} isLast={index === items.length - 1}>
                {renderItem(item, index)}
            </ListSegment>
        ) : (
            <View style={index > 0 && styles.spaced}>{renderItem(item, index)}</View>
        );

    return (
        <View style={styles.list}>
            <FlashList
                data={listedItems}
                renderItem={renderCell}
                keyExtractor={(item, index) => String(getItemKey(item, index))}
                ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
                ListEmptyComponent={emptyState}
                ListFooterComponent={
                    <View>
                        <LoadMoreFooter
                            isLoading={isLoadingMore}
                            error={loadMoreError}
                            onRetry={onRetryLoadMore}
                        />
                        {footer ? <View style={styles.spaced}>{footer}</View> : null}
                    </View>
                }
                onEndReached={handleEndReached}
                onEndReachedThreshold={1}
                refreshControl={
                    onRefresh ? (
                        <ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
                    ) : undefined
                }
                // By default FlashList anchors the first visible item, which hides items inserted above it.
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{
                    paddingBottom: spacing.lg + (hasFloatingAction ? FLOATING_ACTION_INSET : 0),
                    paddingHorizontal: spacing.lg,
                }}
                {...listProps}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    list: { flex: 1, marginHorizontal: -spacing.lg },
    header: { gap: spacing.md, paddingBottom: spacing.md },
    spaced: { paddingTop: spacing.md },
});

export default VirtualList;
